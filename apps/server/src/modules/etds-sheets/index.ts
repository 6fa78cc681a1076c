import type { Module } from '../../services';

export const etdsSheetsModule: Module = () => undefined;
