import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  PillButton,
  ScreenLayout,
  SegmentedField,
  SwitchRow,
  TextField,
} from '../../../components';
import { useKioskDispatch, useKioskSelector, useValidatedForm } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { saveConfigChanges, selectConfig } from '../../../redux';
import { kioskFormSchema, type ConfigChanges } from '../../../services/config';

export function KioskOptionsScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useKioskDispatch();
  const { kioskName, cooldownSec, lens, soundOn } = useKioskSelector(selectConfig);
  const { control, formState, saveError, submit } = useValidatedForm(kioskFormSchema, {
    kioskName,
    cooldownSec: String(cooldownSec),
    lens,
    soundOn,
  });
  const { field: soundField } = useController({ control, name: 'soundOn' });

  async function saveOptions(changes: ConfigChanges): Promise<void> {
    await dispatch(saveConfigChanges(changes));
    navigation.popTo('Settings');
  }

  return (
    <ScreenLayout
      title={t('settings.kiosk')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <Callout tone="error" message={saveError} />
          <PillButton
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            onPress={() => submit(saveOptions)}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="kioskName"
        label={t('settings.kioskName')}
        hint={t('settings.kioskNameHint')}
      />
      <TextField
        control={control}
        name="cooldownSec"
        label={t('settings.cooldown')}
        hint={t('settings.cooldownHint')}
        keyboard="number"
      />
      <SegmentedField
        control={control}
        name="lens"
        label={t('settings.lens')}
        options={kioskFormSchema.shape.lens.options}
        getOptionLabel={option => t(`settings.lenses.${option}`)}
      />
      <SwitchRow
        label={t('settings.sound')}
        hint={t('settings.soundHint')}
        value={soundField.value}
        onChange={soundField.onChange}
      />
    </ScreenLayout>
  );
}
