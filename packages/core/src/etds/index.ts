export * from './account';
export * from './assistance';
export * from './code-lists';
export * from './report';
export * from './report-routes';
export * from './shipment-report';
export * from './trip';
