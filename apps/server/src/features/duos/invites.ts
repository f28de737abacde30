import type { DuoInvite, InviteAction } from '@clubmatch/contract/duos';
import { DAY } from '@clubmatch/domain/dates';
import { INVITE_DAYS, MAX_PENDING_INVITES } from '@clubmatch/domain/duos';
import type { Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { type Expression, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { type Refusals, openActions, requireOpen } from '../../platform/may-do';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { notify } from '../notifications/notices';
import { pairUp } from './forming';
import { duoNotices } from './notices';
import { duosOf } from './own-duos';

/** For an invite or a challenge. */
export const isPending = (now: Date) => sql<boolean>`status = 'pending' and expires_at > ${now}`;

export const involving = (memberIds: string[]) =>
  sql<boolean>`(inviter_id = any (${memberIds}::uuid[]) or invitee_id = any (${memberIds}::uuid[]))`;

/** An invite that can no longer be accepted is withdrawn at once, so nothing else stands in the way. */
function inviteRefusals(incoming: boolean, pending: boolean): Refusals<InviteAction> {
  const closed = !pending && 'invite_closed';
  const answer = (!incoming && 'not_found') || closed;
  return { accept: answer, decline: answer, withdraw: (incoming && 'not_found') || closed };
}

export async function pendingInvites({
  db,
  now,
  zone,
  memberId,
}: ClubScope & { memberId: string }): Promise<DuoInvite[]> {
  const rows = await db
    .selectFrom('duoInvite')
    .select([
      'id',
      'sport',
      'expiresAt',
      personIn('inviterId').as('inviter'),
      personIn('inviteeId').as('invitee'),
    ])
    .where(involving([memberId]))
    .where(isPending(now))
    .orderBy('expiresAt')
    .execute();
  return rows.map(({ id, sport, expiresAt, inviter, invitee }) => {
    const incoming = invitee.id === memberId;
    return {
      id,
      sport,
      incoming,
      other: incoming ? inviter : invitee,
      expiresAt: toClubIso(zone, expiresAt),
      actions: openActions(inviteRefusals(incoming, true)),
    };
  });
}

export async function withdrawInvites(scope: ClubScope, which: Expression<boolean>): Promise<void> {
  const ended = await scope.db
    .updateTable('duoInvite')
    .set({ status: 'withdrawn' })
    .where(isPending(scope.now))
    .where(which)
    .returning(['id', 'inviterId', 'inviteeId'])
    .execute();
  for (const { id, inviterId, inviteeId } of ended) {
    const to = [inviterId, inviteeId];
    notify(scope, duoNotices.withdrawn, { to, subject: { kind: 'duo-invite', id } });
  }
}

function tell(scope: MemberScope, notice: keyof typeof duoNotices, id: string, otherId: string) {
  notify(scope, duoNotices[notice], { to: [otherId], subject: { kind: 'duo-invite', id } });
}

async function requireFreeToPair(scope: MemberScope, sport: Sport, otherId: string) {
  const hasDuo = async (id: string) => (await duosOf(scope, id)).some((duo) => duo.sport === sport);
  if (await hasDuo(scope.memberId)) throw new Refusal('already_in_duo');
  if ((await hasDuo(otherId)) || !(await canPlayTogether(scope, sport, [scope.memberId, otherId])))
    throw new Refusal('partner_unavailable');
}

/** It ends both members' other invites in that sport. */
export async function formDuo(scope: ClubScope, sport: Sport, one: string, other: string) {
  await pairUp(scope, sport, one, other);
  await withdrawInvites(scope, sql`sport = ${sport} and ${involving([one, other])}`);
}

const ACTIONS = { accepted: 'accept', declined: 'decline', withdrawn: 'withdraw' } as const;

/** The club's lock lines answers up, so that of simultaneous ones only the first finds it pending. */
export async function answerInvite(
  scope: MemberScope,
  id: string,
  status: 'accepted' | 'declined' | 'withdrawn',
): Promise<void> {
  const { db, now, memberId } = scope;
  const invite = await db
    .selectFrom('duoInvite')
    .selectAll()
    .where('id', '=', id)
    .where(involving([memberId]))
    .executeTakeFirstOrThrow(notFound);
  const pending = invite.status === 'pending' && invite.expiresAt > now;
  const refusals = inviteRefusals(invite.inviteeId === memberId, pending);
  const isRepeat = invite.status === status && refusals[ACTIONS[status]] === 'invite_closed';
  if (isRepeat) return;
  requireOpen(refusals, ACTIONS[status]);
  if (status === 'withdrawn') return withdrawInvites(scope, sql`id = ${id}`);

  await db.updateTable('duoInvite').set({ status }).where('id', '=', id).execute();
  const { sport, inviterId } = invite;
  if (status === 'accepted') {
    await requireFreeToPair(scope, sport, inviterId);
    await formDuo(scope, sport, inviterId, memberId);
  }
  tell(scope, status, id, inviterId);
}

/** If the other had asked first, this accepts their invite. */
export async function invite(
  scope: MemberScope,
  { id, sport, memberId: inviteeId }: { id: string; sport: Sport; memberId: string },
): Promise<void> {
  const { db, now, memberId: inviterId } = scope;
  const duos = await duosOf(scope, inviterId);
  if (duos.some((duo) => duo.sport === sport && duo.partner.id === inviteeId)) return;
  await limitRate(scope, 'invitations');
  await requireFreeToPair(scope, sport, inviteeId);

  const pending = await pendingInvites(scope);
  const between = pending.find((each) => each.sport === sport && each.other.id === inviteeId);
  if (between?.incoming) return answerInvite(scope, between.id, 'accepted');
  if (between) throw new Refusal('already_invited');
  if (pending.filter(({ incoming }) => !incoming).length >= MAX_PENDING_INVITES)
    throw new Refusal('too_many_invites', { values: { limit: MAX_PENDING_INVITES } });

  await db
    .insertInto('duoInvite')
    .values({ id, sport, inviterId, inviteeId, expiresAt: new Date(+now + INVITE_DAYS * DAY) })
    .execute()
    .catch(refuseOn({ duo_invite_pkey: 'invalid_input' }));
  tell(scope, 'pending', id, inviteeId);
}
