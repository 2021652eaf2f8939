import { formatScore } from '@lintel/contract';
import type { TFunction } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../i18n/format';
import type { AttendanceEvent } from '../../services/outbox';
import { SPACING } from '../../themes';
import { Tag } from '../feedback/Tag';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { DeliveryTag } from './DeliveryTag';
import { FaceThumbnail } from './FaceThumbnail';

interface EventRowProps extends Pick<ListRowProps, 'onPress' | 'isSelected'> {
  event: AttendanceEvent;
}

export function describeAttendee(t: TFunction, event: AttendanceEvent): string {
  if (event.matchedName) return event.matchedName;
  if (event.subjectType === 'guest' || event.matchedPersonId)
    return t(`subjectType.${event.subjectType}`);
  return t(event.status === 'sent' ? 'result.not_recognised' : 'eventLog.unknownPerson');
}

export function EventRow({ event, ...rowProps }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const { capturedAt, faceImagePath, matchScore, resolvedDirection, specialReason } = event;
  const result = event.isDuplicate ? 'already_recorded' : resolvedDirection;
  return (
    <ListRow
      {...rowProps}
      title={describeAttendee(t, event)}
      details={[
        [result && t(`result.${result}`), formatDateTime(capturedAt)].filter(Boolean).join(' · '),
        matchScore != null &&
          t('eventLog.scoreAndThreshold', {
            score: formatScore(matchScore),
            threshold: formatScore(event.recognitionThreshold),
          }),
      ]}
      leading={<FaceThumbnail key={faceImagePath} path={faceImagePath} />}
      trailing={
        <View style={styles.tags}>
          <DeliveryTag status={event.status} />
          {specialReason && (
            <Tag
              icon={CalendarClock}
              color="special"
              label={t(`special.reasons.${specialReason}`)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', gap: SPACING.tiny } });
