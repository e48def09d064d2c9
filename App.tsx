import { StatusBar } from 'expo-status-bar';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from './components';
import { FeedbackProvider } from './components/FeedbackProvider';
import type { Device } from './device';
import { DeviceContext, ServicesContext } from './hooks/handedIn';
import { RootNavigator } from './navigation/RootNavigator';
import { UnavailableScreen } from './screens/account/UnavailableScreen';
import type { Services } from './services';
import { usePreferences } from './stores/preferences';
import { ThemeProvider, useTheme } from './theme';

interface AppProps {
  /** False in a build that was given no Firebase project. */
  connected: boolean;
  services: Services;
  device: Device;
  /** Drawn around the app, inside its theme. */
  Surround?: ComponentType<{ children: ReactNode }>;
}

export function App({ connected, services, device, Surround = Fragment }: AppProps) {
  const { report } = device.crashReports;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider choice={usePreferences((state) => state.theme)}>
          <ThemedStatusBar />
          <ServicesContext value={services}>
            <DeviceContext value={device}>
              <FeedbackProvider onUnexpectedError={report}>
                <Surround>{connected ? <RootNavigator /> : <NotConnected />}</Surround>
              </FeedbackProvider>
            </DeviceContext>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().dark ? 'light' : 'dark'} />;
}

function NotConnected() {
  return (
    <Column>
      <UnavailableScreen
        title="Pinnie is unavailable"
        message="This copy of the app was built without its Firebase settings, so it has no server to talk to."
      />
    </Column>
  );
}
