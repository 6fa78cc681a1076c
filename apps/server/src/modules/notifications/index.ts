import type { Module } from '../../services';

export const notificationsModule: Module = () => undefined;
