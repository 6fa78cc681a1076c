import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectionDoubted } from './connection';
import { EVERYTHING, server } from './server';
import type { Dispatch } from './state';

/** Tells the store when the network changes or the app comes back to the front. Returns a stop. */
export function watchDevice(dispatch: Dispatch): () => void {
  // NetInfo would otherwise test the connection against Google. Our own server is what counts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(() => dispatch(connectionDoubted()));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(server.util.invalidateTags([EVERYTHING]));
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
