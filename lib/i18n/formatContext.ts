import type { ParseKeys, TFunction } from 'i18next';

import type { UnitSelection } from '@/lib/units/units';

export type TranslationKey = ParseKeys;

/** The number and date conventions of the device. */
export interface LocaleConventions {
  /** BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

/** Everything that pure code needs to turn a stored value into text, and back. */
export interface FormatContext extends LocaleConventions {
  t: TFunction;
  /** ISO 4217 code: the list's own currency, or the one in Settings. */
  currency: string;
  units: UnitSelection;
  now: Date;
}
