export * from './fit';
export * from './holds';
export * from './kinds';
export * from './vehicle';
