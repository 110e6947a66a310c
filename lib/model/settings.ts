import type { UnitSelection } from '@/lib/units/units';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const UNIT_SYSTEMS = ['us', 'metric', 'custom'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAPS_APPS = ['apple', 'google'] as const;
export type MapsApp = (typeof MAPS_APPS)[number];

export const SETTINGS_ID = 'settings';

export interface Settings {
  id: typeof SETTINGS_ID;
  appearance: Appearance;
  /** ISO 4217 code. */
  currency: string;
  units: UnitSystem;
  customUnits: UnitSelection;
  mapsApp: MapsApp;
  cloudSave: boolean;
  dailyBackups: boolean;
}
