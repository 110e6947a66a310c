import { deviceLocaleSource } from '@/services/locale/deviceLocaleSource';
import type { LocaleSource } from '@/services/locale/localeSource';

/** The regions that the preview knows. Any other region gets the adapter's default currency. */
const REGIONS_BY_CURRENCY = {
  AUD: ['AU'],
  BRL: ['BR'],
  CAD: ['CA'],
  CHF: ['CH', 'LI'],
  EUR: ['AT', 'BE', 'DE', 'ES', 'FI', 'FR', 'GR', 'IE', 'IT', 'LU', 'NL', 'PT'],
  GBP: ['GB'],
  INR: ['IN'],
  JPY: ['JP'],
  SEK: ['SE'],
};

/** A phone reports its region's currency. A browser does not, so this derives it. */
export const previewLocaleSource: LocaleSource = {
  getLocale() {
    const locale = deviceLocaleSource.getLocale();
    const { region = '' } = new Intl.Locale(locale.languageTag).maximize();
    const [currency = locale.currency] =
      Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => regions.includes(region)) ?? [];
    return { ...locale, currency };
  },
};
