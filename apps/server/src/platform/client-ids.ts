/**
 * A write that makes something takes an id from the client, so that it can be sent again when its
 * reply was lost. The server keeps a fingerprint of what came with each id, and never the content.
 */
import type { MemberScope } from './database/scopes';
import { digest } from './digest';
import { Refusal } from './refusal';

/** JSON in which the order of an object's keys makes no difference. */
const canonical = (content: object) =>
  JSON.stringify(content, (_key, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
      : value,
  );

/**
 * Whether the member's request with this id has been carried out already. Call it first in the
 * route, with the whole input. The same id with other content is refused. A request that is
 * refused later rolls this back too, so its id can be used again.
 */
export async function isRepeat(scope: MemberScope, id: string, input: object): Promise<boolean> {
  const { db, memberId, now: usedAt } = scope;
  const fingerprint = digest(canonical(input));
  const isNew = await db
    .insertInto('clientId')
    .values({ memberId, id, fingerprint, usedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) return false;

  const earlier = await db
    .selectFrom('clientId')
    .select('fingerprint')
    .where('memberId', '=', memberId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (earlier.fingerprint?.equals(fingerprint) === false) throw new Refusal('id_already_used');
  return true;
}
