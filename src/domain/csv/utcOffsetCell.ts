const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-]?)(0?\d|1[0-7])(?::?([0-5]\d))?$/i;

/** "UTC+05:30". A spreadsheet would take a leading sign for a formula. */
export function formatUtcOffset(offsetMin: number): string {
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, '0');
  return `UTC${offsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Minutes east of UTC, or null when `text` is not an offset. */
export function parseUtcOffset(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes = '0'] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}
