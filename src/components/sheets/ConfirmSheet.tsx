import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Columns } from '../layout/Columns';
import { ThemedText } from '../texts/ThemedText';
import { BottomSheet } from './BottomSheet';

interface Answers {
  onConfirm: () => void;
  onCancel: () => void;
}

interface ConfirmSheetProps extends Answers {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: PillButtonProps['variant'];
  cancelLabel?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Columns>
          <PillButton
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
          <PillButton label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
        </Columns>
      }
    >
      <ThemedText>{message}</ThemedText>
    </BottomSheet>
  );
}

export function DiscardSheet(answers: Answers): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...answers}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
