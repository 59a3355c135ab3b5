export interface TimeZone {
  /** An IANA name, such as `America/New_York`. */
  name: string;
  utcOffsetMinutes: number;
}

export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Returns the zones whose name or offset contains `search`, with `pinnedNames` first. */
export function searchTimeZones(
  timeZones: readonly TimeZone[],
  search: string,
  pinnedNames: readonly string[],
): TimeZone[] {
  const searchKey = getSearchKey(search);
  const matches = timeZones.filter(({name, utcOffsetMinutes}) =>
    [name, formatUtcOffset(utcOffsetMinutes)].some(text =>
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
