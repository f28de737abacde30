import { reminderTime } from '@clubmatch/domain/reminders';
import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import {
  type MatchState,
  type MatchSubscriber,
  loadMatch,
  playingIn,
} from '../matches/life/events';
import { defineNotice, notify } from '../notifications/notices';

const matchIsNear = defineNotice<{ sport: string }>('match.near', {
  kind: 'reminders',
  nl: ({ sport, when }) => ['Je wedstrijd komt eraan', `Je speelt ${sport} op ${when}.`],
  en: ({ sport, when }) => ['Your match is coming up', `You play ${sport} on ${when}.`],
});

/** Looks at the match as it stands, so the job for a start that it no longer has sends nothing. */
export const remindOfMatch = defineJob<{ clubId: string; matchId: string }>(
  'remind of match',
  (services, { clubId, matchId }) =>
    inClub(services, clubId, 'write', async (scope) => {
      const { db, now } = scope;
      const match = await loadMatch(scope, matchId);
      const { startsAt, sport } = match;
      if (match.status !== 'scheduled' || startsAt <= now) return;
      if (reminderTime(scope.zone, startsAt) > +now) return queueReminder(scope, { match });

      await db.deleteFrom('matchReminder').where('startsAt', '<', now).execute();
      const { rows } = await sql<{ memberId: string }>`
        insert into match_reminder (match_id, member_id, starts_at)
        select ${matchId}, unnest(${playingIn(match)}::uuid[]), ${startsAt}
        on conflict do nothing returning member_id`.execute(db);
      notify(scope, matchIsNear, {
        to: rows.map(({ memberId }) => memberId),
        subject: { kind: 'match', id: matchId },
        start: startsAt,
        values: { sport },
      });
    }),
);

/** A start that was agreed after its reminder's time is fresh in everybody's mind. */
function queueReminder(scope: ClubScope, { match }: { match: MatchState }): void {
  const time = new Date(reminderTime(scope.zone, match.startsAt));
  if (time > scope.now)
    remindOfMatch.enqueue(scope, { clubId: scope.clubId, matchId: match.id }, time);
}

export const reminders: MatchSubscriber = { scheduled: queueReminder, moved: queueReminder };
