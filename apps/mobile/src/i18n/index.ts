export * from './hooks';
export * from './language';
