export * from './folder';
export * from './person';
export * from './server';
