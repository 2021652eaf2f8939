import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKioskSelector, useServices } from '../../../hooks';
import { selectConfig } from '../../../redux';
import type { Presentation } from './present-result';

/**
 * Plays the sound and tells Android's screen reader, once for each `subject`. In a browser, the
 * view's `alert` role does the telling.
 */
export function useAnnouncement(subject: object | null, presentation: Presentation | null): void {
  const { sound } = useServices().adapters;
  const { soundOn } = useKioskSelector(selectConfig);
  const announce = useEffectEvent(() => {
    if (!presentation) return;
    const { title, name, detail, specialLabel } = presentation;
    AccessibilityInfo.announceForAccessibility(
      [title, name, detail, specialLabel].filter(Boolean).join('. '),
    );
    if (soundOn && presentation.sound) sound.playSound(presentation.sound);
  });
  useEffect(() => announce(), [subject]);
}
