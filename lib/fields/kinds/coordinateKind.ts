import { roundCoordinate } from '@/lib/geo/fix';
import { parseCoordinateText } from '@/lib/geo/parseCoordinateText';
import type { Coordinate } from '@/lib/model/values';
import { formatPlainNumber } from '@/lib/numbers/formatNumber';

import { acceptValue, rejectValue, type FieldKind } from '../fieldKind';

const parse: FieldKind<Coordinate>['parse'] = (text, _field, { t }) => {
  const coordinate = parseCoordinateText(text);
  if (!coordinate) return rejectValue(t('fields.errors.notCoordinate', { text }));
  if (Math.abs(coordinate.latitude) > 90) return rejectValue(t('fields.errors.latitudeRange'));
  if (Math.abs(coordinate.longitude) > 180) return rejectValue(t('fields.errors.longitudeRange'));
  return acceptValue(coordinate);
};

function formatExact({ latitude, longitude }: Coordinate): string {
  return `${formatPlainNumber(latitude)}, ${formatPlainNumber(longitude)}`;
}

function formatRounded(coordinate: Coordinate): string {
  return formatExact(roundCoordinate(coordinate));
}

export const coordinateKind: FieldKind<Coordinate> = {
  isValue: (value) => typeof value === 'object' && 'latitude' in value,
  parse,
  format: (value) => formatRounded(value).replaceAll('-', '−'),
  formatForEditing: formatRounded,
  formatCsv: formatExact,
  parseCsv: parse,
};
