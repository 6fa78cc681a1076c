import type { Module } from '../../services';

export const placesModule: Module = () => undefined;
