import type { Module } from '../../services';

export const etdsModule: Module = () => undefined;
