export * from './fold';
export * from './formats';
export * from './issues';
export * from './language';
export * from './typed-numbers';
