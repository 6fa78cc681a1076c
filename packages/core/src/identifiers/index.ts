export * from './contact';
export * from './plate';
export * from './tax-id';
