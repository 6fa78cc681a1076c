import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useUser } from '../store';
import { useLayout } from '../ui';
import { CrashBoundary } from './CrashBoundary';
import { tabScreens } from './registry';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// A browser keeps a covered tab in the page, where the keyboard would still reach its controls.
function TabPage({ children }: { children: ReactNode }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: isCovered ? 'none' : 'flex' }}>{children}</View>;
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const tabs = tabScreens(useUser().role);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation }) => (
        <TabPage>
          <CrashBoundary onLeave={() => navigation.navigate('Home')}>{children}</CrashBoundary>
        </TabPage>
      )}
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar
            tabs={tabs}
            current={state.routeNames[state.index]}
            onChoose={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name, component, label }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`common.tabs.${label}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
