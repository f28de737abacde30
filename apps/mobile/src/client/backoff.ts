/** Milliseconds to wait after so many failures in a row. The jitter spreads a club's phones out. */
export function backoff(failures: number) {
  return Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}
