import type { LucideIcon } from 'lucide-react-native';
import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Eye from 'lucide-react-native/icons/eye';
import Focus from 'lucide-react-native/icons/focus';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon, ThemedText } from '../../components';
import { useCaptureState, useKioskScale } from '../../hooks';
import { getRecordedName, type Prompt } from '../../services/capture';
import { RADIUS, SPACING, usePalette } from '../../themes';

const ICONS: Record<Prompt, LucideIcon> = {
  idle: ScanFace,
  move_closer: ZoomIn,
  step_back: ZoomOut,
  move_to_center: Focus,
  look_at_screen: Eye,
  hold_still: Hand,
  too_dark: Sun,
  turn_left: ArrowBigLeft,
  turn_right: ArrowBigRight,
  turn_back: Eye,
  recording: Hourglass,
  already_recorded: CheckCheck,
  ask_reception: ConciergeBell,
  wait: Hourglass,
  fake_pause: CirclePause,
};

/** The one instruction for the person in view. */
export function PromptPill(): ReactElement {
  const { t } = useTranslation();
  const { scrim, warning } = usePalette();
  const kioskScale = useKioskScale();
  const prompt = useCaptureState(state => state.prompt);
  const recordedName = useCaptureState(getRecordedName);
  const isTurn = prompt === 'turn_left' || prompt === 'turn_right';
  const color = isTurn ? 'background' : 'text';
  const scale = prompt === 'idle' ? 0.8 * kioskScale : kioskScale;
  return (
    <View testID="prompt" aria-live="polite" style={styles.region}>
      {prompt && (
        <View
          style={[
            styles.pill,
            { backgroundColor: isTurn ? warning : scrim },
            prompt === 'turn_right' && styles.reversed,
          ]}
        >
          <ThemedIcon icon={ICONS[prompt]} color={color} size={(isTurn ? 88 : 52) * scale} />
          <View style={styles.text}>
            <ThemedText variant="prompt" color={color} scale={scale} isCentered>
              {t(`prompt.${prompt}`)}
            </ThemedText>
            {recordedName !== null && (
              <ThemedText variant="lead" scale={1.15 * scale} numberOfLines={1} isCentered>
                {recordedName}
              </ThemedText>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.huge,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.pill,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
