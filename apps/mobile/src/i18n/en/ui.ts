import type { ui as tr } from '../tr/ui';

export const ui: typeof tr = {
  back: 'Back',
  close: 'Close',
  cancel: 'Not now',
  done: 'Done',
  choose: 'Choose',
  clear: 'Clear',
  optional: '(optional)',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  loading: 'Loading',
  retry: 'Try again',
  loadFailed: 'This could not be loaded',
  notFound: 'This could not be found',
  notFoundWhy: 'It may have been removed, or may not be open to your account.',
  goBack: 'Go back',
  noConnection: 'No connection',
  nothingSaved: 'There is no saved copy of this page. Try again when you are back online.',
  offline: 'You are offline. Showing what was last saved.',
  needsConnection: 'This needs an internet connection.',
};
