import type { common as tr } from '../tr/common';

export const common: typeof tr = {
  appName: 'Freight Match',
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  edit: 'Edit',
  delete: 'Delete',
  retry: 'Try again',
  loading: 'Loading',
  sessionEnded: 'Your session has ended. Sign in again.',
  crashed: {
    title: 'Something went wrong',
    message: 'This screen closed unexpectedly. What you saved is safe.',
    back: 'Back to Home',
  },
  failure: {
    timeout: 'The server did not answer in 15 seconds. Try again.',
    network: 'The server cannot be reached. Check your connection and try again.',
  },
  leave: {
    title: 'Discard what you typed?',
    message: 'If you leave this page, what you have not saved is lost.',
    confirm: 'Discard and leave',
    stay: 'Keep editing',
  },
  tabs: {
    home: 'Home',
    shipments: 'Shipments',
    trips: 'Trips',
    findVehicles: 'Find vehicles',
    findLoads: 'Find loads',
    tracking: 'Tracking',
    vehicles: 'Vehicles',
    profile: 'Profile',
  },
  roles: { cargo: 'Cargo owner', carrier: 'Vehicle owner' },
};
