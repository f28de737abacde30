import type { Person } from '@clubmatch/contract/fields';
import type { Language } from '@clubmatch/domain/languages';
import { NEUTRAL_NAME } from '@clubmatch/domain/names';

export interface Reader {
  /** The members whom a block, by either of the two, keeps from the reader. */
  blockedIds: string[];
  language: Language;
}

const isPerson = (value: object): value is Person =>
  'id' in value && 'name' in value && 'photoId' in value;

/**
 * A copy in which every blocked person, however deep, has a neutral name and no photo. A match that
 * two members played stays in both their histories, so without this one of them could reach the
 * other by changing their name or photo.
 */
export function maskBlocked<T>(value: T, reader: Reader): T {
  const { blockedIds, language } = reader;
  if (blockedIds.length === 0 || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item: unknown) => maskBlocked(item, reader)) as T;
  if (Object.getPrototypeOf(value) !== Object.prototype) return value;
  if (isPerson(value) && value.name !== null && blockedIds.includes(value.id))
    return { ...value, name: NEUTRAL_NAME[language], photoId: null };
  return Object.fromEntries(
    Object.entries(value).map(([key, held]) => [key, maskBlocked(held, reader)]),
  ) as T;
}
