import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type ParamListBase,
  type Router,
  type StackNavigationState,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotificationEffects } from '../effects/NotificationEffects';
import { TrackingEffects } from '../effects/TrackingEffects';
import type { SessionState } from '../store/session';
import { colors } from '../theme';
import { useLayout } from '../ui';
import { CrashBoundary } from './CrashBoundary';
import { FocusKeeper } from './FocusKeeper';
import { linking } from './linking';
import { Rail } from './Rail';
import { stackScreens, tabScreens } from './registry';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page },
};

/** Going to a tab returns to the tabs, where the stack would push a second set of them. */
function returningToTabs<Action extends NavigationAction>(
  stack: Router<StackNavigationState<ParamListBase>, Action>,
): Partial<typeof stack> {
  return {
    getStateForAction(state, action, options) {
      const { payload } = action as { payload?: { name?: string } };
      const isToTabs = action.type === 'NAVIGATE' && payload?.name === 'Tabs';
      const taken = isToTabs ? { ...action, payload: { ...payload, pop: true } } : action;
      return stack.getStateForAction(state, taken, options);
    },
  };
}

export function RootNavigator({ session }: { session: SessionState }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { user } = session;
  const identity = user ? `${user.id} ${user.role}` : 'nobody';
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
        // A link opened while signed out is followed after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        UNSTABLE_router={returningToTabs}
        layout={({
          children,
          state: {
            routes: [first],
          },
          navigation,
        }) => (
          <View style={styles.frame}>
            {user && wide && (
              <Rail
                user={user}
                tabs={tabScreens(user.role)}
                current={(first && getFocusedRouteNameFromRoute(first)) ?? 'Home'}
                onChoose={(screen) => navigation.navigate('Tabs', { screen })}
              />
            )}
            <View role="main" style={styles.page}>
              {children}
            </View>
          </View>
        )}
        screenLayout={({ children, route, navigation }) => (
          <CrashBoundary
            // Opening another record in the same screen must not keep the last one's typed text.
            key={(route.params as { id?: string } | undefined)?.id}
            onLeave={() => user && navigation.navigate('Tabs', { screen: 'Home' })}
          >
            <FocusKeeper>{children}</FocusKeeper>
          </CrashBoundary>
        )}
      >
        <Stack.Group navigationKey={identity}>
          {user && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {stackScreens(session).map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {user && (
        <Fragment key={identity}>
          <TrackingEffects />
          <NotificationEffects />
        </Fragment>
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
