import type { Module } from '../../services';

export const availabilityModule: Module = () => undefined;
