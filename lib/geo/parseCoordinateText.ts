import type { Coordinate } from '@/lib/model/values';

const MAX_COORDINATE_TEXT_LENGTH = 100;

const SIGNED_DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;
/** The coordinate in a link. A pin's position comes before that of the map's centre. */
const LINK_PATTERNS = [
  `!3d${SIGNED_DECIMAL}!4d${SIGNED_DECIMAL}`,
  `[?&]mlat=${SIGNED_DECIMAL}&mlon=${SIGNED_DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|daddr|destination)=${SIGNED_DECIMAL},[ +]?${SIGNED_DECIMAL}(?:[&(#]|$)`,
  `/@${SIGNED_DECIMAL},${SIGNED_DECIMAL}`,
  `#map=[\\d.]+/${SIGNED_DECIMAL}/${SIGNED_DECIMAL}`,
  `^geo:(?!0,0\\?)${SIGNED_DECIMAL},${SIGNED_DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** A hemisphere or a sign, degrees, optional minutes and seconds, and a hemisphere. */
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?)${NUMBER}(?:[° ]+${NUMBER}(?:[' ]+${NUMBER} ?"?| ?')?| ?°)? ?([NSEW]?)$`,
);
/** Each position at which the first angle may end. */
const BOUNDARY_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

interface Angle {
  degrees: number;
  /** N, S, E, W or the empty string. */
  hemisphere: string;
}

/**
 * Reads a latitude and a longitude: decimal degrees, or degrees, minutes and seconds, with signs
 * or hemisphere letters, with decimal points or commas, or inside a map link. Returns undefined
 * for text that can be read in two ways, such as "39,5,104". It does not check the range.
 */
export function parseCoordinateText(text: string): Coordinate | undefined {
  const trimmedText = text.trim();
  if (/^(https?|geo):/i.test(trimmedText)) return parseMapLink(trimmedText);
  if (trimmedText.length > MAX_COORDINATE_TEXT_LENGTH) return undefined;

  const pairText = normalizeSymbols(trimmedText);
  const readings = new Map<string, Coordinate>();
  for (const { index, 0: separator } of pairText.matchAll(BOUNDARY_PATTERN)) {
    const first = parseAngle(pairText.slice(0, index));
    const second = parseAngle(pairText.slice(index + separator.length));
    const coordinate = first && second && toCoordinate(first, second);
    if (coordinate) readings.set(JSON.stringify(coordinate), coordinate);
  }
  return readings.size === 1 ? [...readings.values()][0] : undefined;
}

/** Reads one latitude or longitude in the spellings of `parseCoordinateText`. */
export function parseDegreesText(text: string): number | undefined {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return undefined;
  // Some programs write both signs, as in "-116.5 W".
  return parseAngle(normalizeSymbols(text).replace(/^-(?=.*[SW]$)/, ''))?.degrees;
}

function parseMapLink(link: string): Coordinate | undefined {
  const decodedLink = link.replace(/%2C/gi, ',').replaceAll('%20', ' ');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? { latitude: Number(match[1]), longitude: Number(match[2]) } : undefined;
}

/** Replaces typographic symbols, and removes brackets and the labels of "Lat: …, Lon: …". */
function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/^LAT(?:ITUDE)?[\s:=]*(.+?)L(?:ON|NG|ONG|ONGITUDE)\b[\s:=]*/s, '$1 ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ');
}

function parseAngle(text: string): Angle | undefined {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, prefix = '', sign, degreesText, minutesText, secondsText, suffix = ''] = match;
  const hemisphere = prefix + suffix;
  if (hemisphere.length > 1 || (hemisphere && sign)) return undefined;

  const parts = [degreesText, minutesText, secondsText]
    .filter((part) => part !== undefined)
    .map((part) => Number(part.replace(',', '.')));
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  // Without a letter or a degree sign, "48 11" is two angles and not degrees and minutes.
  if (parts.length > 1 && !hemisphere && !text.includes('°')) return undefined;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) {
    return undefined;
  }

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative && magnitude > 0 ? -magnitude : magnitude, hemisphere };
}

/** Hemisphere letters allow the longitude to come first. */
function toCoordinate(first: Angle, second: Angle): Coordinate | undefined {
  const hemispheres = first.hemisphere + second.hemisphere;
  if (/^([NS][EW])?$/.test(hemispheres)) {
    return { latitude: first.degrees, longitude: second.degrees };
  }
  return /^[EW][NS]$/.test(hemispheres)
    ? { latitude: second.degrees, longitude: first.degrees }
    : undefined;
}
