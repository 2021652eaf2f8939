import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES, ThemedIcon, ThemedText } from '../../components';
import { useCaptureState } from '../../hooks';
import { isAccepted, type Notice } from '../../services/capture';
import { RADIUS, SPACING, usePalette } from '../../themes';
import { presentResult, type Presentation } from './result/present-result';
import { useAnnouncement } from './result/useAnnouncement';

function presentNotice(t: TFunction, notice: Notice): Presentation {
  if (notice.kind === 'late_result') {
    const { title, name, icon, color, sound } = presentResult(t, notice.result);
    const summary = [name, title].filter(Boolean).join(' · ');
    // The person now in view must not hear a success that is not theirs.
    const lateSound = isAccepted(notice.result.outcome) ? undefined : sound;
    return { title: t('notice.late_result', { summary }), icon, color, sound: lateSound };
  }
  const title = t(`notice.${notice.kind}`);
  return notice.kind === 'special_expired'
    ? { title, icon: CalendarClock, color: 'warning', sound: 'failure' }
    : { title, ...TONES.success };
}

export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const notice = useCaptureState(state => state.notice);
  const presentation = notice && presentNotice(t, notice);
  useAnnouncement(notice, presentation);
  if (!presentation) return null;
  const { icon, color, title } = presentation;
  return (
    <View
      testID="notice"
      role="alert"
      style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette[color] }]}
    >
      <ThemedIcon icon={icon} color={color} size={32} />
      <ThemedText variant="lead" numberOfLines={3} style={styles.text}>
        {title}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.medium,
    maxWidth: '100%',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  text: { flexShrink: 1 },
});
