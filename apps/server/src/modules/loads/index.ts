import type { Module } from '../../services';

export const loadsModule: Module = () => undefined;
