export * from './SharingStatus';
export * from './StartTrip';
export * from './use-location-gate';
export * from './use-sharing';
