import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { LocaleSource } from './localeSource';

export const deviceLocaleSource: LocaleSource = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      decimalSeparator: locale.decimalSeparator ?? '.',
      uses24HourClock: calendar.uses24hourClock ?? false,
      currency: locale.currencyCode ?? 'USD',
      units: locale.regionCode === 'US' ? 'us' : 'metric',
      mapsApp: Platform.OS === 'ios' ? 'apple' : 'google',
    };
  },
};
