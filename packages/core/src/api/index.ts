export * from './client';
export * from './errors';
export * from './fields';
export * from './page';
export * from './route';
