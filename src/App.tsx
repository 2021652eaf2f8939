import './i18n';
import { ThemeProvider } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import type { AppDependencies } from './services';
import { useDeviceTheme } from './themes';

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider value={useDeviceTheme()}>
          <RuntimeProvider {...dependencies}>
            <RecoveryBoundary>
              <RootNavigator />
            </RecoveryBoundary>
          </RuntimeProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
