import type { Module } from '../../services';

export const vehiclesModule: Module = () => undefined;
