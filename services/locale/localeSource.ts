import type { LocaleConventions } from '@/lib/i18n/formatContext';
import type { MapsApp } from '@/lib/model/settings';

export interface DeviceLocale extends LocaleConventions {
  currency: string;
  units: 'us' | 'metric';
  mapsApp: MapsApp;
}

export interface LocaleSource {
  getLocale(): DeviceLocale;
}
