import { sql } from 'kysely';
import { type Scope, inSystem } from './database/scopes';
import { digest } from './digest';
import { Refusal } from './refusal';
import type { Services } from './services';

/** Allows each subject so many tries in a period. The count is a row, so all processes share it. */
export function defineThrottle(name: string, limit: { tries: number; per: number }) {
  const keyOf = (subject: string) => digest(`${name}\n${subject}`);
  async function count({ db, now }: Scope, subject: string): Promise<void> {
    const resetsAt = new Date(now.getTime() + limit.per);
    const { rows } = await sql<{ counted: boolean }>`
      select count_try(${keyOf(subject)}, ${limit.tries}, ${now}, ${resetsAt}) as counted`.execute(
      db,
    );
    if (!rows[0]?.counted) throw new Refusal('too_many_tries');
  }

  return {
    /** Part of the scope's transaction, so only what succeeds is counted. */
    count,

    /**
     * Counts a try before it is made, so that simultaneous ones cannot slip through, and in a
     * transaction of its own, so that the try's failure does not undo it.
     */
    take: (services: Services, subject: string) =>
      inSystem(services, (scope) => count(scope, subject)),

    /** For a throttle on failures: the try that was taken went well. */
    async giveBack({ db }: Scope, subject: string): Promise<void> {
      await db
        .updateTable('throttle')
        .set({ tries: sql`greatest(tries - 1, 0)` })
        .where('key', '=', keyOf(subject))
        .execute();
    },

    async forget({ db }: Scope, subject: string): Promise<void> {
      await db.deleteFrom('throttle').where('key', '=', keyOf(subject)).execute();
    },
  };
}
