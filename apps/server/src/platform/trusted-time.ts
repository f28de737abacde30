import { DAY } from '@clubmatch/domain/dates';
import { inSystem } from './database/scopes';
import type { Services } from './services';
import { noteTrouble } from './troubles';

/** The daily clean-up reads the clock, so a longer step is an outage or a wrong clock. */
const LONGEST_STEP = 3 * DAY;
const BELIEVED_AFTER = 7 * DAY;
/** A shorter jump is more likely an outage or a restored backup, which nobody needs telling of. */
export const REPORTED_JUMP = 90 * DAY;

interface Reading {
  trustedAt: Date;
  /** What the clock said when it was first seen far from the trusted time. */
  jumpedTo: Date | null;
}

function advance({ trustedAt, jumpedTo }: Reading, now: Date): Reading {
  const believed = { trustedAt: now, jumpedTo: null };
  if (Math.abs(+now - +trustedAt) <= LONGEST_STEP) return believed;
  const keptFor = jumpedTo ? +now - +jumpedTo : Infinity;
  const isNewJump = keptFor < -LONGEST_STEP || keptFor > BELIEVED_AFTER + LONGEST_STEP;
  if (isNewJump) return { trustedAt, jumpedTo: now };
  return keptFor >= BELIEVED_AFTER ? believed : { trustedAt, jumpedTo };
}

/**
 * The time to go by for whatever age does that cannot be undone, such as erasing. It is the current
 * time, except that it stands still after a jump of the clock, until the clock has come back or has
 * kept its new time for a week. It opens a transaction of its own.
 */
export function trustedNow(services: Services): Promise<Date> {
  return inSystem(services, async ({ db, now }) => {
    const last = await db.selectFrom('trustedTime').selectAll().forUpdate().executeTakeFirst();
    const next = advance(last ?? { trustedAt: now, jumpedTo: null }, now);
    await db
      .insertInto('trustedTime')
      .values(next)
      .onConflict((conflict) => conflict.column('onlyRow').doUpdateSet(next))
      .execute();
    noteTrouble(services, 'clock_jumped', Math.abs(+now - +next.trustedAt) > REPORTED_JUMP);
    return next.trustedAt < now ? next.trustedAt : now;
  });
}

/** Whether the clock is months ahead of the trusted time. What is due by it may not be due at all. */
export const isClockAhead = async (services: Services) =>
  +services.now() - +(await trustedNow(services)) > REPORTED_JUMP;
