export * from './eta';
export * from './freshness';
export * from './phone';
export * from './position';
export * from './routes';
export * from './screening';
export * from './trail';
