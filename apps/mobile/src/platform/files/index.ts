export * from './pick';
export * from './use-download';
