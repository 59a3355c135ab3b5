const NIGHT_PRAYER_CODES = ['isha', 'taraweeh'];
const NIGHT_END_HOUR = 5;

/** Isha and Taraweeh logged before 05:00 may belong to the previous date. */
export function mayBelongToLastNight(typeCode: string, now: Date): boolean {
  return (
    NIGHT_PRAYER_CODES.includes(typeCode) && now.getHours() < NIGHT_END_HOUR
  );
}
