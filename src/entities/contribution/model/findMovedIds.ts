function getLongestSequence(sequences: number[][]): number[] {
  return sequences.reduce(
    (longest, sequence) =>
      sequence.length >= longest.length ? sequence : longest,
    [],
  );
}

function findLongestIncreasingSubsequence(values: number[]): number[] {
  // For each value so far, the longest subsequence that ends with it.
  const sequences: number[][] = [];
  for (const value of values) {
    const prefixes = sequences.filter(sequence =>
      sequence.every(earlierValue => earlierValue < value),
    );
    sequences.push([...getLongestSequence(prefixes), value]);
  }
  return getLongestSequence(sequences);
}

/**
 * Returns the fewest ids whose relocation turns the order of `beforeIds` into
 * that of `afterIds`. Insertions and removals alone relocate nothing.
 */
export function findMovedIds(
  beforeIds: string[],
  afterIds: string[],
): Set<string> {
  const sharedIds = afterIds.filter(id => beforeIds.includes(id));
  const stableIndexes = findLongestIncreasingSubsequence(
    sharedIds.map(id => beforeIds.indexOf(id)),
  );
  return new Set(
    sharedIds.filter(id => !stableIndexes.includes(beforeIds.indexOf(id))),
  );
}
