import type { Module } from '../../services';

export const trackingModule: Module = () => undefined;
