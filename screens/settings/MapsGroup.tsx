import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/form/ChipRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { MAPS_APPS } from '@/lib/model/settings';
import { updateSettings } from '@/stores/actions/settings';

export function MapsGroup() {
  const { t } = useTranslation();
  const store = useAppStore();
  const mapsApp = useAppState((state) => state.settings.mapsApp);
  return (
    <FormGroup title={t('settings.maps.title')} footnote={t('settings.maps.footnote')}>
      <ChipRow
        label={t('settings.maps.label')}
        options={MAPS_APPS.map((value) => ({ value, label: t(`settings.maps.${value}`) }))}
        value={mapsApp}
        onChange={(value) => void updateSettings(store, { mapsApp: value })}
      />
    </FormGroup>
  );
}
