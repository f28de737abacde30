import { type, type ArkError, type Type } from 'arktype';

/** A word that this version has never heard of, such as a new kind or status, or a new form of item. */
const isNovelty = ({ code, data }: ArkError) => typeof data === 'string' || code === 'union';

/** The innermost list that the path runs through, and the position in it. */
function innermostItem(reply: unknown, path: readonly PropertyKey[]) {
  let found: { list: unknown[]; index: number } | undefined;
  let value = reply;
  for (const key of path) {
    if (Array.isArray(value)) found = { list: value, index: Number(key) };
    value = (value as Record<PropertyKey, unknown> | undefined)?.[key];
  }
  return found;
}

/**
 * Checks the reply of a newer server, and first takes out of its lists the items that this version
 * cannot show. The reply is changed in place. Any other difference gives the errors.
 */
export function knownPart(schema: Type, reply: unknown): unknown {
  const checked = schema(reply);
  if (!(checked instanceof type.errors)) return checked;

  const skipped = new Map<unknown[], Set<number>>();
  for (const error of checked) {
    const item = isNovelty(error) && innermostItem(reply, error.path);
    if (item) skipped.set(item.list, (skipped.get(item.list) ?? new Set<number>()).add(item.index));
  }
  if (skipped.size === 0) return checked;
  for (const [list, indexes] of skipped)
    list.splice(0, list.length, ...list.filter((_, index) => !indexes.has(index)));
  return knownPart(schema, reply);
}
