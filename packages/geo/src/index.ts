export type * from './geo';
