/** What a listed clubmate's answer to an invite does. */
import type { PlayInvite } from '../../features/invitations/play-invite-view';
import { setSeats } from '../../features/games/game';
import { inviteDeclined } from '../../features/invitations/notices';
import type { MemberKey } from '../../features/notifications/mail/recipients';
import type { Subject } from '../../features/notifications/notice-types';
import { notify } from '../../features/notifications/notices';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { apiAs } from '../../platform/http/api-as';
import { nothingIfRefused } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { router } from '../../router';

/** Answers with nothing if the invite already had this status. */
const setStatus = ({ db }: ClubScope, id: string, status: 'accepted' | 'declined') =>
  db
    .updateTable('playInvite')
    .set({ status })
    .where('id', '=', id)
    .where('status', 'in', status === 'accepted' ? ['open', 'declined'] : ['open'])
    .returning('id')
    .executeTakeFirst();

export const subjectOf = ({ challengeId, gameId }: PlayInvite): Subject =>
  gameId ? { kind: 'game', id: gameId } : { kind: 'challenge', id: challengeId };

export const declineInvite = (services: Services, clubId: string, invite: PlayInvite) =>
  inClub(services, clubId, 'write', async (scope) => {
    const { id, gameId, memberId, moments } = invite;
    if (!(await setStatus(scope, id, 'declined'))) return;
    notify(scope, inviteDeclined, {
      to: [memberId],
      subject: { kind: 'play-invite', id },
      start: moments[0] && new Date(moments[0].start),
      values: { path: gameId ? `/game/${gameId}` : '/invite' },
    });
  });

/**
 * For somebody who is a member by now, through the app's own routes. It refuses only if there is no
 * game or challenge to show them. Where the last step fails, the subject's page says how it stands.
 */
export async function acceptInvite(
  services: Services,
  member: MemberKey,
  invite: PlayInvite,
  start: string,
): Promise<void> {
  const { clubId, memberId } = member;
  const { challengeId: id, gameId, sport, moments, note } = invite;
  const api = apiAs(router, services, member);
  if (!gameId) {
    const sender = apiAs(router, services, { clubId, memberId: invite.memberId });
    const challenge = { id, sport, format: 'singles', opponentId: memberId, moments, note };
    await sender.challenges.send(challenge as Parameters<typeof sender.challenges.send>[0]);
  }
  await inClub(services, clubId, 'write', async (scope) => {
    await setStatus(scope, invite.id, 'accepted');
    if (!gameId) return;
    const seat = await scope.db
      .selectFrom('gameSeat')
      .select('state')
      .where('gameId', '=', gameId)
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    // Whoever was asked may join at any level.
    if (!seat || seat.state === 'asking') await setSeats(scope, gameId, [memberId], 'told');
  });
  await (gameId ? api.games.join({ id: gameId }) : api.challenges.accept({ id, start })).catch(
    nothingIfRefused,
  );
}
