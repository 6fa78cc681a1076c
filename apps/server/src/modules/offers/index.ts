import type { Module } from '../../services';

export const offersModule: Module = () => undefined;
