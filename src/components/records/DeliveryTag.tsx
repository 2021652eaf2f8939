import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryStatus } from '../../services/outbox';
import { TONES } from '../feedback/Callout';
import { Tag } from '../feedback/Tag';

const APPEARANCES = {
  pending: { icon: Clock, color: 'warning' },
  sending: { icon: Send, color: 'warning' },
  sent: TONES.success,
  rejected: TONES.error,
  failed: { ...TONES.warning, color: 'danger' },
} as const;

export function DeliveryTag({ status }: { status: DeliveryStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...APPEARANCES[status]} label={t(`delivery.status.${status}`)} />;
}
