// Holds the database, at the end of a season, against what was promised and what must never be.
import { sql } from 'kysely';
import { inSystem } from '../apps/server/src/platform/database/scopes';
import type { Services } from '../apps/server/src/platform/services';
import type { Logbook } from './logbook';

const PLAYED = sql`status not in ('cancelled', 'not_played', 'void')`;

/** Each finds the rows that break it. */
const NEVER = {
  'somebody is in two matches or games': sql`
    with playing as (select * from occupation where kind <> 'invitation')
    select one.member_id from playing one join playing other using (member_id)
    where one.plan_id < other.plan_id
      and one.starts_at < other.ends_at and other.starts_at < one.ends_at`,
  'a match lacks players, or has too many': sql`
    select id from match where (select count(*) from match_player where match_id = match.id)
      <> case format when 'singles' then 2 else 4 end`,
  'one arrangement became two matches': sql`
    select thread_id from match where ${PLAYED} group by 1 having count(*) > 1`,
  'somebody is in two duos for one sport': sql`
    select member_id from duo_member group by member_id, sport having count(*) > 1`,
  'a rating differs from its ledger': sql`
    select holder_id from rating join rating_change using (holder_id, sport, ranking)
    group by holder_id, sport, ranking, rating.rating, matches_played
    having matches_played <> count(*) filter (where not voided)
      or rating.rating <> (array_agg(rating_before order by entry))[1]
        + coalesce(sum(change) filter (where not voided), 0)`,
  'a rating has matches but no ledger': sql`
    select holder_id from rating where matches_played > 0 and not exists (
      select from rating_change c
      where (c.holder_id, c.sport, c.ranking) = (rating.holder_id, rating.sport, rating.ranking))`,
  'the ledger differs from the confirmed results': sql`
    select match_id from rating_change where not voided
    except select id from match where status = 'confirmed'
    union all (
      select id from match where status = 'confirmed'
      except select match_id from rating_change where not voided)`,
  "an evening's rounds have a gap": sql`
    select game_id from evening_round group by 1 having max(number) <> count(*)`,
  'somebody is on two courts in one round': sql`
    select player from pairing, unnest(a || b) player group by game_id, round, player having count(*) > 1`,
  'an evening moved a level twice, or not at all': sql`
    select holder_id from rating where sport = 'padel' and ranking = 'doubles' and evenings_played <> (
      select count(distinct game_id) from pairing join evening using (game_id)
      where closed_at is not null and score_a is not null and holder_id = any (a || b))`,
  "a group's date has more courts than it may": sql`
    select id from game date where courts < (select count(*) from game where date_id = date.id)`,
  'a message is there twice': sql`
    select body from message where body is not null group by 1 having count(*) > 1`,
  "a thread's numbers have a gap": sql`
    select thread_id from message group by 1 having max(seq) <> count(*)`,
};

export function audit(services: Services, logbook: Logbook): Promise<void> {
  return inSystem(services, async ({ db }) => {
    for (const [what, query] of Object.entries(NEVER)) {
      const { rows } = await query.execute(db);
      if (rows[0]) logbook.breach(`${what} (${rows.length}): ${JSON.stringify(rows[0])}`);
    }
    await sql`select set_config('clubmatch.club_id', id::text, true) from club`.execute(db);
    await sql`set local role clubmatch_member`.execute(db);
    for (const [name, row] of logbook.promises) {
      const { rows } = await sql`select 1 from ${row}`.execute(db);
      if (rows.length !== 1) logbook.breach(`${rows[0] ? 'Doubled' : 'Lost'}: ${name}`);
    }
  });
}
