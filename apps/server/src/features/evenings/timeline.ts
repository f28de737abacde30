/** What happens to an evening by itself: clubmates hear of it, players are reminded, and it closes. */
import { DAY } from '@clubmatch/domain/dates';
import { eveningClosesAt } from '@clubmatch/domain/evenings';
import { inRange } from '@clubmatch/domain/games';
import { reminderTime } from '@clubmatch/domain/reminders';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { sameTimes } from '../../platform/times';
import { isOccupied } from '../matches/occupied';
import { dateMaker } from '../series/making';
import { type SeriesDate, type SeriesKind, among } from '../series/series';
import { suitsGender } from './actions';
import { type EveningRow, readEvening } from './evening';
import { readPlayers } from './night';
import { tellOfEvening } from './notices';
import { closeEvening } from './scoring';

/** Just under a week, so that a weekly evening is announced on the day after the one before. */
const ANNOUNCED_AHEAD = 6 * DAY;

/**
 * A new series is news for all whom it suits. After that, only those who follow it hear of each
 * date.
 */
async function announce(scope: ClubScope, evening: EveningRow, to: 'club' | 'followers') {
  const { id, sport, threadId, startsAt, endsAt } = evening;
  const players = await scope.db
    .selectFrom('rating')
    .innerJoin('member', 'member.id', 'rating.holderId')
    .innerJoin('listEntry', 'listEntry.federationNo', 'member.federationNo')
    .select(['member.id', 'level', 'member.gender'])
    .where('sport', '=', sport)
    .where('ranking', '=', 'doubles')
    .where('listedAs', 'is not', null)
    .where(
      sql<boolean>`circles_of(birth_date, consent, ${wallTime(scope.zone, scope.now).date}) <> 0
        and member.id not in (select member_id from game_seat where game_id = ${id})
        and (${to === 'club'} or member.id in (select member_id from participant where thread_id = ${threadId}))
        and not ${isOccupied(sql.ref('member.id'), { kind: 'seat', startsAt, endsAt })}`,
    )
    .execute();
  const suited = players.filter(
    ({ level, gender }) => inRange(level, evening) && suitsGender(evening, gender),
  );
  tellOfEvening(
    scope,
    evening,
    'signUp',
    suited.map((player) => player.id),
  );
}

async function remind(scope: ClubScope, evening: EveningRow): Promise<void> {
  const players = await readPlayers(scope, evening.id);
  const coming = players.flatMap(({ person, state }) => (state === 'signedUp' ? person.id : []));
  tellOfEvening(scope, evening, 'near', coming);
}

/** It looks at the evening as it stands, so a job for a time that it no longer has does nothing. */
const followEvening = defineJob<{ clubId: string; id: string }>(
  'follow evening',
  (services, { clubId, id }) =>
    inClub(services, clubId, 'write', async (scope) => {
      const { db, now, zone } = scope;
      const evening = await readEvening(scope, id);
      const { startsAt, endsAt } = evening;
      if (evening.isOff) return;
      if (+now >= eveningClosesAt(+endsAt)) return closeEvening(scope, evening);
      if (now >= startsAt) return;

      const { announceTo, remindedFor } = await db
        .selectFrom('evening')
        .select(['announceTo', 'remindedFor'])
        .where('gameId', '=', id)
        .executeTakeFirstOrThrow();
      const row = db.updateTable('evening').where('gameId', '=', id);
      if (announceTo === 'club' || (announceTo && +now >= +startsAt - ANNOUNCED_AHEAD)) {
        await announce(scope, evening, announceTo);
        await row.set({ announceTo: null }).execute();
      }
      if (+now >= reminderTime(zone, startsAt) && Number(remindedFor) !== +startsAt) {
        await remind(scope, evening);
        await row.set({ remindedFor: startsAt }).execute();
      }
    }),
);

function queueSteps(scope: ClubScope, { id, startsAt, endsAt }: SeriesDate, first = Infinity) {
  const { clubId, zone } = scope;
  const announcing = Math.min(first, +startsAt - ANNOUNCED_AHEAD);
  for (const time of [announcing, reminderTime(zone, startsAt), eveningClosesAt(+endsAt)])
    followEvening.enqueue(scope, { clubId, id }, new Date(Math.max(time, +scope.now)));
}

const PLAN = sql.raw('style, points_total, round_minutes, category, singles');

/** For a row, `dated`, that belongs to a date. */
const notYetDrawn = (dates: SeriesDate[]) => sql`${among(dates, 'gameId')}
  and not exists (select from evening_round where game_id = dated.game_id)`;

/** A calendar ignores a changed event unless its SEQUENCE rises. */
async function revise({ db }: ClubScope, dates: SeriesDate[]): Promise<void> {
  await sql`update evening set revision = revision + 1 where ${among(dates, 'gameId')}`.execute(db);
}

export const eveningKind: SeriesKind = {
  name: 'evening',
  blocksCourts: true,

  async begun({ db }, series) {
    const drawn = await db
      .selectFrom('evening')
      .innerJoin('eveningRound', 'eveningRound.gameId', 'evening.gameId')
      .select('evening.gameId')
      .where('seriesId', '=', series.id)
      .where('number', '=', 1)
      .execute();
    return drawn.map(({ gameId }) => gameId);
  },

  async made(scope, series, dates) {
    const { db, now } = scope;
    const ids = dates.map(({ id }) => id);
    const earlier = db.selectFrom('evening').select('gameId').where('seriesId', '=', series.id);
    const firstId = (await earlier.limit(1).executeTakeFirst()) ? null : ids[0];
    // A date that is brought back starts afresh, with the way of playing that it had.
    await db.deleteFrom('attendance').where('gameId', 'in', ids).execute();
    await db.deleteFrom('eveningRound').where('gameId', 'in', ids).execute();
    await sql`
      insert into evening (game_id, announce_to, series_id, ${PLAN})
      select id, case when id = ${firstId} then 'club' else 'followers' end, series_id, ${PLAN}
      from unnest(${ids}::uuid[]) id, evening_plan where series_id = ${series.id}
      on conflict (club_id, game_id) do update
        set announce_to = excluded.announce_to, reminded_for = null, closed_at = null,
            revision = evening.revision + 1`.execute(db);
    for (const date of dates) queueSteps(scope, date, date.id === firstId ? +now : undefined);
  },

  off: (scope, _series, dates) => revise(scope, dates),

  async changed(scope, series, changes) {
    const { db } = scope;
    await revise(
      scope,
      changes.map(({ date }) => date),
    );
    // A date from before the plan's first keeps the way of playing that it had.
    const planned = changes.flatMap(({ date }) =>
      date.seriesDate && date.seriesDate >= series.firstDate ? date : [],
    );
    await sql`
      update evening dated set (${PLAN}) = (select ${PLAN} from evening_plan where series_id = dated.series_id)
      where ${notYetDrawn(planned)}`.execute(db);
    const moved = changes.flatMap(({ date, before }) => (sameTimes(date, before) ? [] : date));
    await sql`delete from attendance dated where ${notYetDrawn(moved)}`.execute(db);
    for (const date of moved) queueSteps(scope, date);
  },
};

export const eveningJobs = [followEvening, dateMaker(eveningKind)];
