/** A handful of pickups at one moment must not look like an endless rush. */
const LARGEST_VARIANCE = 1;

export function sum(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

/**
 * Empirical Bayes for counts: for each group, the factor by which it truly differs from what was expected. The
 * less the groups differ beyond Poisson noise, the nearer every factor is to 1, so a pattern counts only as far
 * as this operator's own data shows it.
 *
 * `freedom` is the share of the groups' variation that was not already used to work out `expected`.
 */
export function shrunkFactors(observed: Float64Array, expected: Float64Array, freedom = 1): Float64Array {
  let excess = 0;
  let scale = 0;
  let noise = 0;
  for (let group = 0; group < expected.length; group++) {
    const mean = expected[group]!;
    // Without this weight, one busy hospital would decide for every cell.
    const weight = 1 / (1 + mean / 20) ** 2;
    excess += weight * ((observed[group]! - mean) ** 2 / freedom - mean);
    scale += weight * mean ** 2;
    noise += (2 * (weight * mean) ** 2) / freedom;
  }
  // One standard error is taken off, so that chance alone seldom makes a pattern.
  const variance = Math.min(LARGEST_VARIANCE, Math.max(0, excess - Math.sqrt(noise)) / (scale || 1));
  return expected.map((mean, group) => (1 + variance * observed[group]!) / (1 + variance * mean));
}
