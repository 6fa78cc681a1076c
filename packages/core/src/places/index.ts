export * from './place';
export * from './point';
export * from './polyline';
export * from './provinces';
