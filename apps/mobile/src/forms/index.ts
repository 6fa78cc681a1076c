export * from './use-form';
