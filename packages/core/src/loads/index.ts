export * from './load';
export * from './routes';
