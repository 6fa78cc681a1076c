export * from './base-map';
export * from './place';
export * from './point';
export * from './polyline';
export * from './provinces';
export * from './routes';
