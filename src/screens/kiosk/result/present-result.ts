import { formatScore } from '@lintel/contract';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { formatTime } from '../../../i18n/format';
import type { SoundName } from '../../../platform';
import type { CaptureResult } from '../../../services/capture';
import type { ColorName } from '../../../themes';

interface Appearance {
  icon: LucideIcon;
  color: ColorName;
  sound?: SoundName;
}

export interface Presentation extends Appearance {
  title: string;
  name?: string;
  detail?: string;
  specialLabel?: string;
}

const STORED: Appearance = { icon: CloudOff, color: 'warning', sound: 'notice' };
const FAILED: Appearance = { icon: CircleX, color: 'danger', sound: 'failure' };

const APPEARANCES = {
  in: { icon: LogIn, color: 'accent', sound: 'check_in' },
  out: { icon: LogOut, color: 'text', sound: 'check_out' },
  recorded: { icon: CircleCheck, color: 'accent', sound: 'notice' },
  already_recorded: { icon: CheckCheck, color: 'accent', sound: 'notice' },
  saved_offline: STORED,
  deferred: STORED,
  not_recognised: { ...FAILED, icon: UserRoundX },
  fake: { ...FAILED, icon: ShieldAlert },
  rejected: FAILED,
  outbox_full: FAILED,
  storage_failed: FAILED,
} satisfies Record<string, Appearance>;

function describeDetail(t: TFunction, { outcome }: CaptureResult): string | undefined {
  switch (outcome.kind) {
    case 'recorded': {
      const time = formatTime(outcome.serverTime);
      if (outcome.matchScore === null) return time;
      return `${time} · ${t('result.confidence', { score: formatScore(outcome.matchScore) })}`;
    }
    case 'already_recorded':
      return outcome.direction ? t(`result.${outcome.direction}`) : undefined;
    case 'not_recognised':
      return t(outcome.willRetry ? 'result.advice.retry' : 'result.advice.rejected');
    case 'rejected':
    case 'deferred':
      return `${t(`result.advice.${outcome.kind}`)}\n${outcome.message}`;
    default:
      return t(`result.advice.${outcome.kind}`);
  }
}

export function presentResult(t: TFunction, result: CaptureResult): Presentation {
  const { outcome, specialReason, subjectType } = result;
  const key = (outcome.kind === 'recorded' && outcome.direction) || outcome.kind;
  return {
    ...APPEARANCES[key],
    title: t(`result.${key}`),
    name: 'name' in outcome ? (outcome.name ?? t(`subjectType.${subjectType}`)) : undefined,
    detail: describeDetail(t, result),
    specialLabel:
      specialReason && t('result.special', { reason: t(`special.reasons.${specialReason}`) }),
  };
}
