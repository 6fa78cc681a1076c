import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { WEB_BASE_PATH } from '../api/address';
import { screens } from './screens';
import { isTab } from './tabs';
import type { StackParams } from './types';

type State = Parameters<typeof getPathFromState>[0];

const pathsOf = (tabs: boolean): Record<string, string> =>
  Object.fromEntries(
    screens.filter(({ name }) => isTab(name) === tabs).map(({ name, path }) => [name, path]),
  );

/** An address can carry only text. Any other param would come back as "[object Object]". */
const withTextParams = (state: State): State =>
  ({
    ...state,
    routes: state.routes.map((route) => ({
      ...route,
      params: Object.fromEntries(
        Object.entries(route.params ?? {}).filter(([, value]) => typeof value === 'string'),
      ),
      state: route.state && withTextParams(route.state),
    })),
  }) as State;

export const linking: LinkingOptions<Pick<StackParams, 'Tabs'>> = {
  prefixes: ['freightmatch://'],
  config: {
    path: Platform.OS === 'web' ? WEB_BASE_PATH.slice(1) : undefined,
    // Puts the tabs under a linked screen, so that its back button leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(true) }, ...pathsOf(false) },
  },
  getPathFromState: (state, config) => getPathFromState(withTextParams(state), config),
};
