import type { Module } from '../../services';

export const shipmentsModule: Module = () => undefined;
