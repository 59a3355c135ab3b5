import {normalizeDigits} from './numberInput';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Matches `-6.2`, `6,2° S` and `6°12'00.0"S`. */
const ANGLE_PATTERN =
  /([+-]?)(\d+(?:[.,]\d+)?)\s*(?:[°º]\s*(?:([0-5]?\d(?:[.,]\d+)?)['′’]\s*(?:([0-5]?\d(?:[.,]\d+)?)["″”]\s*)?)?)?([NSEW]?)/g;
const SEPARATORS_PATTERN = /^[\s,;\u060c()]*$/;

function parseComponent(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(
  match: RegExpMatchArray,
  hemispheres: 'NS' | 'EW',
  maxDegrees: number,
): number | null {
  const [, sign, degrees, minutes, seconds, hemisphere = ''] = match;
  const magnitude =
    parseComponent(degrees) +
    parseComponent(minutes) / 60 +
    parseComponent(seconds) / 3600;
  if (magnitude > maxDegrees || !hemispheres.includes(hemisphere)) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === hemispheres[1];
  return Number((isNegative ? -magnitude : magnitude).toFixed(6));
}

/** Parses a latitude and a longitude as map apps copy them, or returns null. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeDigits(text)
    .toUpperCase()
    .replace(/\u2212/g, '-') // Minus sign
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, ''); // Bidi controls
  const [latitudeMatch, longitudeMatch, extraMatch] =
    normalizedText.matchAll(ANGLE_PATTERN);
  if (
    !latitudeMatch ||
    !longitudeMatch ||
    extraMatch ||
    !SEPARATORS_PATTERN.test(normalizedText.replace(ANGLE_PATTERN, ''))
  ) {
    return null;
  }
  const latitude = parseAngle(latitudeMatch, 'NS', 90);
  const longitude = parseAngle(longitudeMatch, 'EW', 180);
  return latitude === null || longitude === null ? null : {latitude, longitude};
}

export function formatCoordinates({latitude, longitude}: Coordinates): string {
  return `${latitude}, ${longitude}`;
}
