export * from './person';
export * from './server';
