import type { MapsApp } from '@/lib/model/settings';
import type { Coordinate } from '@/lib/model/values';
import { formatPlainNumber } from '@/lib/numbers/formatNumber';

/** An `Item` is one. The coordinate takes precedence over the address, as the more exact. */
export interface MapTarget {
  coordinate?: Coordinate;
  address?: string;
  /** The label of the pin. */
  title?: string;
}

function toQuery({ coordinate, address = '' }: MapTarget): string {
  return encodeURIComponent(
    coordinate
      ? `${formatPlainNumber(coordinate.latitude)},${formatPlainNumber(coordinate.longitude)}`
      : address.trim().replace(/\s*\n\s*/g, ', '),
  );
}

export function toMapUrl(target: MapTarget, mapsApp: MapsApp): string {
  const query = toQuery(target);
  if (mapsApp === 'google') return `https://www.google.com/maps/search/?api=1&query=${query}`;
  if (!target.coordinate) return `https://maps.apple.com/?address=${query}`;
  // Apple Maps drops a pin only if `q` is present.
  return `https://maps.apple.com/?ll=${query}&q=${target.title ? encodeURIComponent(target.title) : query}`;
}

export function toDirectionsUrl(target: MapTarget, mapsApp: MapsApp): string {
  return mapsApp === 'google'
    ? `https://www.google.com/maps/dir/?api=1&destination=${toQuery(target)}`
    : `https://maps.apple.com/?daddr=${toQuery(target)}`;
}
