import { sql } from 'kysely';
import { type Scope, inSystem } from './database/scopes';
import { digest } from './digest';
import { Refusal } from './refusal';
import type { Services } from './services';

/** Allows each subject so many tries in a period. The count is a row, so all processes share it. */
export function defineThrottle(name: string, limit: { tries: number; per: number }) {
  const keyOf = (subject: string) => digest(`${name}\n${subject}`);
  return {
    /**
     * Counts a try before it is made, so that simultaneous ones cannot slip through, and in a
     * transaction of its own, so that the try's failure does not undo it.
     */
    async take(services: Services, subject: string): Promise<void> {
      const counted = await inSystem(services, ({ db, now }) => {
        const resetsAt = new Date(now.getTime() + limit.per);
        const over = sql<boolean>`throttle.resets_at <= ${now}`;
        return db
          .insertInto('throttle')
          .values({ key: keyOf(subject), tries: 1, resetsAt })
          .onConflict((conflict) =>
            conflict
              .column('key')
              .doUpdateSet({
                tries: sql`case when ${over} then 1 else throttle.tries + 1 end`,
                resetsAt: sql`case when ${over} then excluded.resets_at else throttle.resets_at end`,
              })
              .where(sql<boolean>`${over} or throttle.tries < ${limit.tries}`),
          )
          .returning('tries')
          .executeTakeFirst();
      });
      if (!counted) throw new Refusal('too_many_tries');
    },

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
