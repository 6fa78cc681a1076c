export * from './base-map';
export * from './geo';
