export * from './Scanner';
