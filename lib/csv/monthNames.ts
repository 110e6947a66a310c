import { normalizeSearchText } from '@/lib/search/normalizeSearchText';

/** Each month in English, German, French, Spanish, Italian and Dutch, without accents. */
const NAMES_BY_MONTH = [
  'january januar janvier enero gennaio januari',
  'february februar fevrier febrero febbraio februari',
  'march marz mrz mars marzo maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio mei',
  'june juni juin junio giugno',
  'july juli juillet julio luglio',
  'august aout agosto augustus',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember decembre diciembre dicembre',
].map((names) => names.split(' '));

/** Returns the month from 1 to 12 whose name starts with the lower-case `text`. */
export function parseMonthName(text: string): number | undefined {
  const prefix = normalizeSearchText(text);
  const index = NAMES_BY_MONTH.findIndex((names) => names.some((name) => name.startsWith(prefix)));
  return index < 0 ? undefined : index + 1;
}
