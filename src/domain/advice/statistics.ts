/** The `rank`-th smallest of `values`; a larger `rank` gives the maximum. */
export function getValueAtRank(
  values: readonly number[],
  rank: number,
): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const value = sortedValues[Math.min(rank, sortedValues.length) - 1];
  if (value === undefined) {
    throw new RangeError(`No value at rank ${rank} of ${values.length} values`);
  }
  return value;
}

/** ceil(`sampleSize` × `percent` / 100), multiplied first to stay exact. */
export function getPercentileRank(sampleSize: number, percent: number): number {
  return Math.ceil((sampleSize * percent) / 100);
}
