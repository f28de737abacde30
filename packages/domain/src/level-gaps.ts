/** A difference in level, in words: Dutch players would read a minus as stronger. */
export function describeGap(theirsMinusOwn: number) {
  const size = Math.abs(theirsMinusOwn);
  const stronger = theirsMinusOwn > 0;
  if (size < 0.25) return 'same';
  if (size < 0.75) return stronger ? 'littleStronger' : 'littleWeaker';
  if (size < 1.45) return stronger ? 'stronger' : 'weaker';
  return stronger ? 'muchStronger' : 'muchWeaker';
}
