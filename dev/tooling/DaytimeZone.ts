const HOUR_MS = 3_600_000;

/** A fixed-offset time zone in which the current hour is 14, so that no test runs across midnight. */
export class DaytimeZone {
  private readonly offsetHours = 14 - new Date().getUTCHours();

  /** The IANA name, whose sign is the inverse of the UTC offset. */
  get name(): string {
    return `Etc/GMT${this.offsetHours > 0 ? '-' : '+'}${Math.abs(this.offsetHours)}`;
  }

  /** Returns the current time plus `dayOffset` days in ISO 8601, with this zone's offset. */
  formatTime(dayOffset: number): string {
    const localTime = new Date(
      Date.now() + (dayOffset * 24 + this.offsetHours) * HOUR_MS,
    );
    const sign = this.offsetHours < 0 ? '-' : '+';
    const hours = String(Math.abs(this.offsetHours)).padStart(2, '0');
    return localTime.toISOString().replace('Z', `${sign}${hours}:00`);
  }

  /** Returns the current date plus `dayOffset` days as yyyy-MM-dd. */
  formatDate(dayOffset: number): string {
    return this.formatTime(dayOffset).slice(0, 10);
  }
}
