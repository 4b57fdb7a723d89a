/** Rounds a fraction to a percentage that is 0 or 100 only when it is exact. */
export function toWholePercent(fraction) {
  const percent = Math.round(fraction * 100);
  return fraction > 0 && fraction < 1
    ? Math.min(Math.max(percent, 1), 99)
    : percent;
}
