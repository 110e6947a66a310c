import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/form/ChipRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { APPEARANCES } from '@/lib/model/settings';
import { updateSettings } from '@/stores/actions/settings';

export function AppearanceGroup() {
  const { t } = useTranslation();
  const store = useAppStore();
  const appearance = useAppState((state) => state.settings.appearance);
  return (
    <FormGroup title={t('settings.appearance.title')}>
      <ChipRow
        label={t('settings.appearance.label')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => void updateSettings(store, { appearance: value })}
      />
    </FormGroup>
  );
}
