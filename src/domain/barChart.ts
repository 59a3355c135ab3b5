const LABEL_INTERVALS = [1, 2, 5];
const MAX_LABEL_INTERVAL = 10;

/** Returns the 1-based numbers of the columns to label, at a round interval that avoids overlap. */
export function listLabelledColumns(
  columnCount: number,
  columnWidth: number,
  labelWidth: number,
): number[] {
  const interval =
    LABEL_INTERVALS.find(candidate => candidate * columnWidth >= labelWidth) ??
    MAX_LABEL_INTERVAL;
  const multiples = Array.from(
    {length: Math.floor(columnCount / interval)},
    (_, index) => (index + 1) * interval,
  );
  // The label "1" is narrow, so it fits unless the next column has a label too.
  return interval > 2 ? [1, ...multiples] : multiples;
}
