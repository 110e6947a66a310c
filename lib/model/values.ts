/** Wall-clock `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. It has no time zone, so travel never moves it. */
export type LocalDate = string;

/** A UTC instant in ISO 8601. */
export type Instant = string;

/** The amount `minorUnits / 10 ** exponent`. It has no currency, so a currency change keeps it. */
export interface Money {
  minorUnits: number;
  exponent: number;
}

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** Keeps a value in ten-thousandths, the unit of sums, below `Number.MAX_SAFE_INTEGER`. */
export const MAX_MAGNITUDE = 1e11;

/** Weights are numbers in grams and distances are numbers in metres. */
export type FieldValue = string | number | boolean | Money | Coordinate;

export type FieldValues = Readonly<Record<string, FieldValue | undefined>>;
