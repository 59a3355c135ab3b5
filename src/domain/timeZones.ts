export interface TimeZone {
  /** An IANA name, such as `America/New_York`. */
  name: string;
  country: string | null;
  utcOffsetMinutes: number;
}

/** Returns the zone's city, or its offset if it has no city. */
export function getTimeZoneLabel(name: string): string {
  // The sign in these names is inverted: Etc/GMT-3 is three hours ahead of UTC.
  const fixedOffsetMatch = /^Etc\/GMT([+-]\d+)$/.exec(name);
  if (fixedOffsetMatch) {
    return formatUtcOffset(Number(fixedOffsetMatch[1]) * -60);
  }
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Returns the zones whose name, country or offset contains `search`, with `pinnedNames` first. */
export function searchTimeZones(
  timeZones: readonly TimeZone[],
  search: string,
  pinnedNames: readonly string[],
): TimeZone[] {
  const searchKey = getSearchKey(search);
  const matches = timeZones.filter(({name, country, utcOffsetMinutes}) =>
    [name, country ?? '', formatUtcOffset(utcOffsetMinutes)].some(text =>
      getSearchKey(text).includes(searchKey),
    ),
  );
  const pinnedMatches = pinnedNames.flatMap(pinnedName =>
    matches.filter(({name}) => name === pinnedName),
  );
  return [...new Set([...pinnedMatches, ...matches])];
}

function getSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s_]/g, '');
}
