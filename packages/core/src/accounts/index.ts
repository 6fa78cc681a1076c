export * from './company';
export * from './health';
export * from './profile';
export * from './session';
export * from './user';
