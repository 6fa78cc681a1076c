import type { tracking as tr } from '../tr/tracking';

export const tracking: typeof tr = {
  startTrip: 'Start trip',
  notice: {
    title: 'Trip under way',
    body: 'Your location is shared with the cargo owner until delivery.',
  },
  reason: {
    title: 'Location is needed with the screen off too',
    text: 'The cargo owner follows the load on a map while you drive. For that, choose “Always” or “All the time” in the next step. Your location is shared only during a trip, and sharing stops at delivery.',
    go: 'Continue',
  },
  obstacle: {
    denied: 'Location permission was not given',
    approximate: 'Only approximate location is allowed',
    foregroundOnly: 'Background location was not allowed',
    switchedOff: 'The phone’s location is switched off',
  },
  needed: 'A trip cannot run without sharing its location.',
  steps: {
    android:
      'In Settings, open Permissions > Location, choose “Allow all the time” and turn on “Use precise location”.',
    ios: 'In Settings, open Location, choose “Always” and turn on “Precise Location”.',
    switch: 'Turn on location services in the phone’s settings, then try again.',
    browser: 'Allow Location in the site settings beside the address bar, then try again.',
  },
  openSettings: 'Open Settings',
  on: 'Sharing location',
  off: 'Not sharing location',
  keepAppRunning: 'You can turn the screen off, but do not quit the app.',
  keepTabOpen: 'A browser shares only while this tab is open.',
  interrupted: 'The cargo owner cannot see the vehicle on the map.',
  elsewhere:
    'This device does not report for this trip. If you are in the vehicle, share from here.',
  shareHere: 'Share from this device',
  noneWaiting: 'No positions are waiting.',
  waiting_one: '{{figure}} position is waiting to be sent.',
  waiting_other: '{{figure}} positions are waiting to be sent.',
};
