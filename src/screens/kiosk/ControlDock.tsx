import { directionSchema, subjectTypeSchema } from '@lintel/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton, SegmentedControl } from '../../components';
import { useCaptureState, useSendCaptureEvent } from '../../hooks';
import { SPACING } from '../../themes';

/** Actions on the latest result. They sit under the overlay, and stay in position once it has gone. */
function ResultActions(): ReactElement | null {
  const { t } = useTranslation();
  const sendEvent = useSendCaptureEvent();
  const canEditGuest = useCaptureState(state => state.editableGuest !== null);
  const request = useCaptureState(state => state.repeatableSpecial);
  if (!canEditGuest && !request) return null;
  return (
    <View style={styles.row}>
      {canEditGuest && (
        <PillButton
          label={t('kiosk.editGuest')}
          icon={UserRoundPen}
          onPress={() => sendEvent({ type: 'sheet_opened', sheet: 'guest_edit' })}
        />
      )}
      {request && (
        <PillButton
          label={t('special.again', { reason: t(`special.reasons.${request.reason}`) })}
          icon={RotateCw}
          variant="special"
          onPress={() => sendEvent({ type: 'special_armed', request })}
        />
      )}
    </View>
  );
}

export function ControlDock(): ReactElement {
  const { t } = useTranslation();
  const sendEvent = useSendCaptureEvent();
  const selectedSubjectType = useCaptureState(state => state.subjectType);
  const selectedDirection = useCaptureState(state => state.direction);
  return (
    <>
      <ResultActions />
      <View style={styles.row}>
        <SegmentedControl
          label={t('subjectType.label')}
          options={subjectTypeSchema.options}
          getOptionLabel={subjectType => t(`subjectType.${subjectType}`)}
          value={selectedSubjectType}
          onChange={subjectType => sendEvent({ type: 'subject_selected', subjectType })}
        />
        <SegmentedControl
          label={t('direction.label')}
          options={directionSchema.options}
          getOptionLabel={direction => t(`direction.${direction}`)}
          value={selectedDirection}
          onChange={direction => sendEvent({ type: 'direction_selected', direction })}
        />
        <View style={styles.buttons}>
          <PillButton
            label={t('kiosk.special')}
            icon={CalendarClock}
            variant="secondary"
            onPress={() => sendEvent({ type: 'sheet_opened', sheet: 'special' })}
          />
          <PillButton
            label={t('kiosk.reportLast')}
            icon={Flag}
            variant="secondary"
            onPress={() => sendEvent({ type: 'sheet_opened', sheet: 'report' })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
  buttons: { flexDirection: 'row', gap: SPACING.small },
});
