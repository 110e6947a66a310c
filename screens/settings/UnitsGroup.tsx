import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/form/ChipRow';
import { FormGroup } from '@/components/form/FormGroup';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { UNIT_SYSTEMS } from '@/lib/model/settings';
import { formatDistance, formatWeight } from '@/lib/units/formatMeasurement';
import type { UnitSelection } from '@/lib/units/units';
import { updateSettings } from '@/stores/actions/settings';

const UNIT_CHOICES = [
  { key: 'itemWeight', units: ['g', 'kg', 'oz', 'lb'] },
  { key: 'totalWeight', units: ['g', 'kg', 'oz', 'lb', 'lbOz'] },
  { key: 'distance', units: ['km', 'mi'] },
] as const satisfies readonly { key: keyof UnitSelection; units: readonly string[] }[];

const EXAMPLE = { itemGrams: 283.5, totalGrams: 7371, meters: 12_400 };

export function UnitsGroup() {
  const { t } = useTranslation();
  const store = useAppStore();
  const unitSystem = useAppState((state) => state.settings.units);
  const context = useFormatContext();
  const selection = context.units;

  const footnote = t('settings.units.footnote', {
    itemWeight: formatWeight(EXAMPLE.itemGrams, selection.itemWeight, context),
    totalWeight: formatWeight(EXAMPLE.totalGrams, selection.totalWeight, context),
    distance: formatDistance(EXAMPLE.meters, context),
  });

  return (
    <FormGroup title={t('settings.units.title')} footnote={footnote}>
      <ChipRow
        label={t('settings.units.label')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={unitSystem}
        onChange={(units) => void updateSettings(store, { units })}
      />
      {unitSystem === 'custom' &&
        UNIT_CHOICES.map(({ key, units }) => (
          <ChipRow
            key={key}
            label={t(`settings.units.${key}`)}
            options={units.map((value) => ({
              value,
              label: t(`settings.units.names.${value}`),
              text: t(`settings.units.symbols.${value}`),
            }))}
            value={selection[key]}
            onChange={(unit) =>
              void updateSettings(store, { customUnits: { ...selection, [key]: unit } })
            }
          />
        ))}
    </FormGroup>
  );
}
