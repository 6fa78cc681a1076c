import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { restoreLanguage, useLanguage } from './i18n';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { fontFiles } from './platform/fonts';
import { GestureRoot } from './platform/gesture-root';
import { LaunchScreen } from './screens/auth/LaunchScreen';
import { createStore } from './store/create-store';
import { watchDevice } from './store/device-signals';
import { resumeSession } from './store/session-tasks';
import { useAppDispatch, useAppSelector } from './store/state';
import { UserProvider } from './store/UserProvider';
import { Overlays } from './ui';

function Root(): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  const language = useLanguage();
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);

  useEffect(() => {
    void restoreLanguage().then(() => dispatch(resumeSession()));
    return watchDevice(dispatch);
  }, [dispatch]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  const hasType = fontsLoaded || fontFailure !== null;
  if (!hasType || session.stage === 'starting') return <LaunchScreen named={hasType} />;
  if (session.stage === 'unreachable')
    return <LaunchScreen named onRetry={() => dispatch(resumeSession())} />;

  return (
    <UserProvider user={session.user}>
      <StatusBar style="dark" />
      <RootNavigator session={session} />
      <Overlays />
    </UserProvider>
  );
}

export function App(): ReactNode {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <GestureRoot style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </SafeAreaProvider>
      </GestureRoot>
    </Provider>
  );
}
