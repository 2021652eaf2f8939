import { useState, type ReactElement } from 'react';
import { PillButton, type PillButtonProps } from '../buttons/PillButton';
import { Callout } from '../feedback/Callout';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { DiscardSheet } from './ConfirmSheet';

interface FormSheetProps extends Omit<BottomSheetProps, 'footer'> {
  submitButton: PillButtonProps;
  /** Closing then asks first. */
  hasTypedText: boolean;
  saveError?: string;
}

export function FormSheet({
  submitButton,
  hasTypedText,
  saveError,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet
        {...sheetProps}
        onClose={hasTypedText ? () => setIsConfirming(true) : onClose}
        footer={
          <>
            <Callout tone="error" message={saveError} />
            <PillButton {...submitButton} />
          </>
        }
      />
      {isConfirming && <DiscardSheet onConfirm={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
