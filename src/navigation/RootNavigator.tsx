import { NavigationContainer, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKioskSelector, useSendCaptureEvent } from '../hooks';
import * as screens from '../screens';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const sendEvent = useSendCaptureEvent();
  const isConfigured = useKioskSelector(state => state.config !== null);

  /** Sees the start of every touch, and leaves the touch to its target. */
  function observeTouch(): boolean {
    sendEvent({ type: 'touched' });
    return false;
  }

  return (
    <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isConfigured ? (
            <>
              <Stack.Screen name="Kiosk" component={screens.KioskScreen} />
              <Stack.Screen name="AdminPin" component={screens.AdminPinScreen} />
              <Stack.Screen name="RecoverPin" component={screens.RecoverPinScreen} />
              <Stack.Screen name="Settings" component={screens.SettingsScreen} />
              <Stack.Screen name="ServerSettings" component={screens.ServerSettingsScreen} />
              <Stack.Screen name="KioskOptions" component={screens.KioskOptionsScreen} />
              <Stack.Screen name="ChangePin" component={screens.ChangePinScreen} />
              <Stack.Screen
                name="RecognitionThreshold"
                component={screens.RecognitionThresholdScreen}
              />
              <Stack.Screen name="LivenessThreshold" component={screens.LivenessThresholdScreen} />
              <Stack.Screen name="ConnectionTest" component={screens.ConnectionTestScreen} />
              <Stack.Screen name="DeviceCheck" component={screens.DeviceCheckScreen} />
              <Stack.Screen name="EventLog" component={screens.EventLogScreen} />
              <Stack.Screen name="ReportQueue" component={screens.ReportQueueScreen} />
              <Stack.Screen name="SystemLog" component={screens.SystemLogScreen} />
            </>
          ) : (
            <Stack.Screen name="Setup" component={screens.SetupScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
