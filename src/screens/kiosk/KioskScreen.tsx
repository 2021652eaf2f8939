import { ThemeProvider, useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCameraPermission, useCaptureState, useSendCaptureEvent } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { hasAdminTimedOut } from '../../services/capture';
import { DARK_THEME, SPACING } from '../../themes';
import { ConnectionPill } from './ConnectionPill';
import { ControlDock } from './ControlDock';
import { KioskCamera } from './KioskCamera';
import { KioskClock } from './KioskClock';
import { NoticeBar } from './NoticeBar';
import { PermissionNotice } from './PermissionNotice';
import { PromptPill } from './PromptPill';
import { ResultOverlay } from './result/ResultOverlay';
import { KioskSheet } from './sheets/KioskSheet';
import { SpecialBanner, SpecialBorder } from './SpecialBanner';

/** Drives the timed rules while no frames arrive. */
const TICK_INTERVAL_MS = 250;

export function KioskScreen({ navigation }: ScreenProps): ReactElement {
  const sendEvent = useSendCaptureEvent();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const wasFocused = useCaptureState(state => state.isKioskFocused);
  const isAdminTimedOut = useCaptureState(hasAdminTimedOut);
  const isCameraRunning = useCaptureState(state => state.isPipelineRunning);

  useEffect(() => {
    const timer = setInterval(() => sendEvent({ type: 'time_passed' }), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendEvent]);

  useEffect(() => {
    if (isFocused !== wasFocused) sendEvent({ type: isFocused ? 'kiosk_resumed' : 'kiosk_left' });
  }, [isFocused, wasFocused, sendEvent]);

  useEffect(() => {
    if (isAdminTimedOut) navigation.popTo('Kiosk');
  }, [isAdminTimedOut, navigation]);

  return (
    <ThemeProvider value={DARK_THEME}>
      <View style={styles.screen}>
        {permission === 'granted' && <KioskCamera />}
        {permission !== null && permission !== 'granted' && (
          <PermissionNotice permission={permission} />
        )}
        <SpecialBorder />
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.passThrough]}>
          <View style={[styles.content, styles.passThrough]}>
            <View style={[styles.topBar, styles.passThrough]}>
              <KioskClock onLongPress={() => navigation.navigate('AdminPin')} />
              <ConnectionPill />
            </View>
            <SpecialBanner />
            <NoticeBar />
            <View style={[styles.feedback, styles.passThrough]}>
              {isCameraRunning && <PromptPill />}
              <ResultOverlay />
            </View>
            {isCameraRunning && <ControlDock />}
          </View>
        </SafeAreaView>
        <KioskSheet />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.background },
  passThrough: { pointerEvents: 'box-none' },
  content: { flex: 1, padding: SPACING.medium, gap: SPACING.medium },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.medium,
  },
  feedback: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.small },
});
