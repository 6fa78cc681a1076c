import type { Module } from '../../services';

export const photosModule: Module = () => undefined;
