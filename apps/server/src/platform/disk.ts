import { statfsSync } from 'node:fs';

export const MEGABYTE = 2 ** 20;

/** What this user may still write to the disk that holds the path. */
export function freeBytes(path: string): number {
  const { bavail, bsize } = statfsSync(path);
  return bavail * bsize;
}
