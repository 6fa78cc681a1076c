import { Command } from 'commander';

export const resetPasswordCommand = new Command('reset-password');
