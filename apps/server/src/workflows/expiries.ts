import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { challengeNotices } from '../features/challenges/notices';
import { duoNotices } from '../features/duos/notices';
import type { NoticeType } from '../features/notifications/notice-types';
import { notify } from '../features/notifications/notices';
import { holdersIn } from '../features/ratings/standings';
import { type Scope, inClub, inSystem } from '../platform/database/scopes';
import { defineRecurringJob } from '../platform/jobs/job';

/** Covers a server that was down for some days. What expired before that is no news. */
const LOOK_BACK = 7 * DAY;

/** For a row named `asked`: nobody answered it in time, and nobody has been told so yet. */
const expiredUntold = ({ now }: Scope, { name }: NoticeType) => sql<boolean>`
  status = 'pending' and expires_at <= ${now} and expires_at > ${new Date(+now - LOOK_BACK)}
  and not exists (
    select from notice where (club_id, subject_id, type) = (asked.club_id, asked.id, ${name}))`;

const challenges = (scope: Scope) =>
  scope.db.selectFrom('challenge as asked').where(expiredUntold(scope, challengeNotices.expired));

const invites = (scope: Scope) =>
  scope.db.selectFrom('duoInvite as asked').where(expiredUntold(scope, duoNotices.expired));

/** A challenge or a duo invite expires by the clock alone. This only tells those who were waiting. */
export const tellOfExpiries = defineRecurringJob(
  'tell of expiries',
  5 * MINUTE,
  async (services) => {
    const clubs = await inSystem(services, (scope) =>
      challenges(scope).select('clubId').union(invites(scope).select('clubId')).execute(),
    );
    for (const { clubId } of clubs)
      await inClub(services, clubId, 'write', async (scope) => {
        const unanswered = challenges(scope)
          .select(['id', 'expiresAt'])
          .select(holdersIn('asked', 'challengerId').as('challengers'))
          .select(holdersIn('asked', 'recipientId').as('recipients'));
        for (const { id, expiresAt, challengers, recipients } of await unanswered.execute())
          notify(scope, challengeNotices.expired, {
            to: [...challengers, ...recipients].map((player) => player.id),
            subject: { kind: 'challenge', id },
            start: expiresAt,
          });
        for (const { id, inviterId, inviteeId } of await invites(scope).selectAll().execute())
          notify(scope, duoNotices.expired, {
            to: [inviterId],
            subject: { kind: 'duo-invite', id },
            actorId: inviteeId,
          });
      });
  },
);
