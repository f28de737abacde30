import type { Court, CourtForm } from '@clubmatch/contract/courts';
import { MAX_COURTS } from '@clubmatch/domain/court-limits';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { DAY, clockTime, minutesOf } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { settleHolds } from './holds';

/** "Baan 2" comes before "Baan 10". */
const byName = new Intl.Collator('nl', { numeric: true });

export async function listCourts({ db }: ClubScope): Promise<Court[]> {
  const courts = await db
    .selectFrom('court')
    .select(['id', 'name', 'sport', 'opens', 'closes'])
    .select(
      sql<string[]>`array(select linked_id from court_link where court_id = court.id)`.as(
        'linkedIds',
      ),
    )
    .execute();
  return courts
    .map((court) => ({ ...court, opens: clockTime(court.opens), closes: clockTime(court.closes) }))
    .sort((one, other) => byName.compare(one.name, other.name));
}

/** These courts as the admin log names them. */
export async function nameCourts(scope: ClubScope, ids: string[]): Promise<string> {
  const courts = await listCourts(scope);
  const named = courts.filter(({ id }) => ids.includes(id));
  return named.map((court) => courtLabel(court, courts)).join(', ');
}

/** Groups and club evenings stop planning on a court that is gone, or that is for another sport. */
async function dropFromSeries({ db, now }: ClubScope, id: string): Promise<void> {
  const isLost = sql`${id}::uuid = any (court_ids)
    and sport is distinct from (select sport from court where court.id = ${id})`;
  const drop = sql`set court_ids = array_remove(court_ids, ${id}::uuid)`;
  await sql`update series ${drop} where ${isLost}`.execute(db);
  // No date lasts a day. Saying so lets the search go by the index of starts.
  await sql`update game ${drop}
    where starts_at > ${new Date(+now - DAY)} and ends_at > ${now} and ${isLost}`.execute(db);
}

/** Adds the court with this id, or changes it. */
export async function saveCourt(scope: ClubScope, id: string, form: CourtForm): Promise<void> {
  const { db } = scope;
  const court = {
    name: form.name,
    sport: form.sport,
    opens: minutesOf(form.opens),
    closes: minutesOf(form.closes),
  };
  if (court.closes <= court.opens) throw new Refusal('closes_before_opening');
  const others = await db.selectFrom('court').select('id').where('id', '<>', id).execute();
  if (others.length >= MAX_COURTS)
    throw new Refusal('too_many_courts', { values: { limit: MAX_COURTS } });

  await db
    .insertInto('court')
    .values({ id, ...court })
    .onConflict((conflict) => conflict.columns(['clubId', 'id']).doUpdateSet(court))
    .execute()
    .catch(refuseOn({ court_name_once: 'court_name_taken' }));
  await dropFromSeries(scope, id);

  const linkedIds = [...new Set(form.linkedIds)];
  if (!linkedIds.every((linkedId) => others.some((other) => other.id === linkedId)))
    throw notFound();
  await sql`delete from court_link where ${id} in (court_id, linked_id)`.execute(db);
  await sql`
    insert into court_link (court_id, linked_id)
    select link.* from unnest(${linkedIds}::uuid[]) other, lateral (values (${id}::uuid, other), (other, ${id}::uuid)) link`.execute(
    db,
  );
  await settleHolds(scope);
}

/** Matches on the court get another if one is free. Answers with the court's name. */
export async function removeCourt(scope: ClubScope, id: string): Promise<string> {
  const { db, now } = scope;
  // Until they are settled, matches to come keep pointing at it: that is how they count as displaced.
  await sql`set constraints held_court deferred`.execute(db);
  const { name } = await db
    .deleteFrom('court')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(notFound);
  await sql`
    update court_hold set booked = false, court_id = case when starts_at > ${now} then court_id end
    where court_id = ${id}`.execute(db);
  await dropFromSeries(scope, id);
  await settleHolds(scope);
  return name;
}
