import { HOUR, MINUTE, addDays } from '@clubmatch/domain/dates';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, type Scope, inClub, inSystem } from '../../platform/database/scopes';
import { defineRecurringJob } from '../../platform/jobs/job';
import { defineNotice, notify } from '../notifications/notices';

/** An hour more than the notice that cancelling needs. */
const AHEAD = 3 * HOUR;
const MORNING = 8 * 60;
const EVENING = 20 * 60;
/** From 20:00 to just before 11:00, on the night that the clocks go back. */
const LONGEST_AHEAD = 16 * HOUR;

/** Three hours ahead, or the evening before if that would wake the player. */
function reminderTime(zone: string, start: Date): number {
  const { date } = wallTime(zone, start);
  const usual = +start - AHEAD;
  if (usual >= instantAt(zone, date, MORNING)) return usual;
  return instantAt(zone, addDays(date, -1), EVENING);
}

const matchIsNear = defineNotice<{ sport: string }>('match.near', {
  kind: 'reminders',
  nl: ({ sport, when }) => ['Je wedstrijd komt eraan', `Je speelt ${sport} op ${when}.`],
  en: ({ sport, when }) => ['Your match is coming up', `You play ${sport} on ${when}.`],
});

/** In a club's scope that club's, and otherwise everybody's. */
async function duePlayers({ db, now }: Scope) {
  const players = await db
    .selectFrom('matchPlayer as player')
    .innerJoin('match', (join) =>
      join.onRef('match.clubId', '=', 'player.clubId').onRef('match.id', '=', 'player.matchId'),
    )
    .innerJoin('club', 'club.id', 'player.clubId')
    .select([
      'player.clubId',
      'matchId',
      'memberId',
      'player.startsAt',
      'sport',
      'zone',
      'match.createdAt',
    ])
    .where(sql<boolean>`player.status = 'scheduled' and not player.dropped_out`)
    .where('player.startsAt', '>', now)
    .where('player.startsAt', '<=', new Date(+now + LONGEST_AHEAD))
    .where(
      sql<boolean>`not exists (
        select from match_reminder sent
        where (sent.club_id, sent.match_id, sent.member_id, sent.starts_at)
          = (player.club_id, player.match_id, player.member_id, player.starts_at))`,
    )
    .execute();
  return players.filter(({ zone, startsAt, createdAt }) => {
    const time = reminderTime(zone, startsAt);
    // A match that was made after that time is fresh in everybody's mind.
    return +createdAt < time && time <= +now;
  });
}

/** Looks again under the club's lock, so that a match that is being cancelled sends nothing. */
async function remindClub(scope: ClubScope) {
  for (const { matchId, memberId, startsAt, sport } of await duePlayers(scope)) {
    await scope.db.insertInto('matchReminder').values({ matchId, memberId, startsAt }).execute();
    notify(scope, matchIsNear, {
      to: [memberId],
      subject: { kind: 'match', id: matchId },
      start: startsAt,
      values: { sport },
    });
  }
}

/** Nothing is scheduled per match, so one that is moved, cancelled or changes players needs no care. */
export const remindPlayers = defineRecurringJob('remind players', 5 * MINUTE, async (services) => {
  const due = await inSystem(services, async (scope) => {
    await scope.db.deleteFrom('matchReminder').where('startsAt', '<', scope.now).execute();
    return duePlayers(scope);
  });
  for (const clubId of new Set(due.map((player) => player.clubId)))
    await inClub(services, clubId, 'write', remindClub);
});
