const LABEL_INTERVALS = [1, 2, 5];
const MAX_LABEL_INTERVAL = 10;

/** Returns the 1-based numbers of the columns to label, at a round interval that avoids overlap. */
export function listLabelledColumns(
  columnCount: number,
  columnWidth: number,
  labelWidth: number,
): number[] {
  const hasSpace = (columnDistance: number) =>
    columnDistance * columnWidth >= labelWidth;
  const interval = LABEL_INTERVALS.find(hasSpace) ?? MAX_LABEL_INTERVAL;
  const multiples = Array.from(
    {length: Math.floor(columnCount / interval)},
    (_, index) => (index + 1) * interval,
  );
  return hasSpace(interval - 1) ? [1, ...multiples] : multiples;
}
