export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;
export const OUNCES_PER_POUND = 16;
export const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 } as const;

export type WeightUnit = keyof typeof GRAMS_PER_UNIT;

export interface UnitSelection {
  itemWeight: WeightUnit;
  totalWeight: WeightUnit | 'lbOz';
  distance: 'km' | 'mi';
}

export const UNIT_PRESETS: Record<'us' | 'metric', UnitSelection> = {
  us: { itemWeight: 'oz', totalWeight: 'lbOz', distance: 'mi' },
  metric: { itemWeight: 'g', totalWeight: 'kg', distance: 'km' },
};
