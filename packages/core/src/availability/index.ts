export * from './direction';
export * from './fleet';
export * from './invite';
export * from './matching';
export * from './near-miss';
export * from './post';
export * from './saved-search';
export * from './search';
