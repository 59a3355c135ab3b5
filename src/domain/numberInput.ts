/** Replaces Arabic-Indic (U+0660) and Persian (U+06F0) digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both blocks start at a multiple of 16, so the remainder is the digit's value.
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Returns the non-negative integer in `text`, or null when `text` is anything else. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/**
 * Returns the non-negative decimal number in `text`, or null when `text` is anything else.
 * The decimal separator is a point, a comma or the Arabic separator (U+066B).
 */
export function parseDecimalNumber(text: string): number | null {
  const decimal = normalizeDigits(text)
    .trim()
    .replace(/[,\u060c\u066b]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : null;
}
