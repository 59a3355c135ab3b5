const ZERO_WIDTH_NON_JOINER = '\u200c';

function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? '';
}

/** Returns the initials of the first and last word, kept from joining in Arabic script. */
export function getInitials(name: string): string {
  return splitName(name)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}
