import type { Module } from '../../services';

export const routingModule: Module = () => undefined;
