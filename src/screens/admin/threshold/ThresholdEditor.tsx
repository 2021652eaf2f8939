import { formatScore } from '@lintel/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Columns, ConfirmSheet, PillButton, ScreenLayout } from '../../../components';
import { useKioskDispatch, useKioskSelector } from '../../../hooks';
import { saveConfigChanges, selectConfig } from '../../../redux';
import type { ThresholdName } from '../../../services/config';
import type { ThresholdPresets } from '../../../services/threshold';
import { MIN_PANE_WIDTH } from '../../../themes';
import { ThresholdControl } from './ThresholdControl';
import { ThresholdHistory } from './ThresholdHistory';

interface ThresholdEditorProps {
  name: ThresholdName;
  presets: ThresholdPresets;
  value: number;
  onChange: (value: number) => void;
  /** Why saving `value` needs confirmation, if it does. */
  risk: string | undefined;
  /** Shown under the control. */
  explanation: ReactNode;
  /** Shown beside the control. */
  children?: ReactNode;
}

export function ThresholdEditor({
  name,
  risk,
  explanation,
  children,
  ...controlProps
}: ThresholdEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useKioskDispatch();
  const { value } = controlProps;
  const savedValue = useKioskSelector(selectConfig)[name];
  const [saveState, setSaveState] = useState<'editing' | 'confirming' | 'failed'>('editing');

  function save(): void {
    setSaveState('editing');
    dispatch(saveConfigChanges({ [name]: value })).catch(() => setSaveState('failed'));
  }

  return (
    <ScreenLayout
      title={t(`threshold.${name}`)}
      isWide
      hasUnsavedChanges={value !== savedValue}
      footer={
        <>
          <Callout tone="error" message={saveState === 'failed' && t('common.saveFailed')} />
          <PillButton
            label={t('common.save')}
            isDisabled={value === savedValue}
            onPress={risk ? () => setSaveState('confirming') : save}
          />
        </>
      }
      sheet={
        saveState === 'confirming' &&
        risk !== undefined && (
          <ConfirmSheet
            title={t('threshold.confirmTitle', { value: formatScore(value) })}
            message={risk}
            confirmLabel={t('common.saveAnyway')}
            onConfirm={save}
            onCancel={() => setSaveState('editing')}
          />
        )
      }
    >
      <Columns minWidth={MIN_PANE_WIDTH}>
        <>
          <ThresholdControl
            {...controlProps}
            label={t(`threshold.${name}`)}
            savedValue={savedValue}
          />
          {explanation}
        </>
        <>
          {children}
          <ThresholdHistory name={name} />
        </>
      </Columns>
    </ScreenLayout>
  );
}
