export * from './codes';
export * from './savings';
export * from './shipment';
export * from './steps';
