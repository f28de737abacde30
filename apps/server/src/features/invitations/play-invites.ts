/** A member invites somebody on the list who has not joined, by name, to a game or a challenge. */
import type { Moment } from '@clubmatch/contract/fields';
import type { ListedChallenge } from '@clubmatch/contract/invitations';
import { DAY } from '@clubmatch/domain/dates';
import { INVITES_FROM_ONE_A_DAY, INVITES_TO_ONE, NAME_SEARCH } from '@clubmatch/domain/invitations';
import type { Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { defineThrottle } from '../../platform/throttle';
import { inOrder, requireFree, startsOf } from '../challenges/sending';
import { readGameFor } from '../games/actions';
import { requireFormat, requireStarts } from '../matches/offers';
import { canPlayTogether } from '../members/playing';
import { isAdult, selectInvitable } from './listed';
import { mailPlayInvite } from './play-invite-mail';

const searches = defineThrottle('searches of the list by', { tries: 40, per: DAY });
const invitesFrom = defineThrottle('play invites of', { tries: INVITES_FROM_ONE_A_DAY, per: DAY });

/** Only adults see listed names, and only in a club whose admin allows it. */
export async function mayInviteByName(scope: MemberScope): Promise<boolean> {
  const { db, memberId, services } = scope;
  if (!canMail(services) || !services.settings.hasPublicUrl) return false;
  const allowed = await db
    .selectFrom(['invitationSetting', 'activeMember as entry'])
    .select('entry.id')
    .where('membersMayInvite', '=', true)
    .where('entry.id', '=', memberId)
    .where(isAdult(scope))
    .executeTakeFirst();
  return allowed !== undefined;
}

async function requireInviting(scope: MemberScope): Promise<void> {
  if (!(await mayInviteByName(scope))) throw new Refusal('inviting_off');
}

const selectFindable = (scope: MemberScope) =>
  selectInvitable(scope).where(
    sql<boolean>`entry.federation_no not in (
      select blocked_no from block where blocker_id = ${scope.memberId})`,
  );

/** Each typed word must start a word of the name. A search that fits many gives none. */
export async function searchListed(scope: MemberScope, typed: string) {
  await requireInviting(scope);
  await searches.count(scope, scope.memberId);
  if ((typed.match(/\p{L}/gu) ?? []).length < NAME_SEARCH.leastLetters)
    return { names: [], tooMany: true };
  const found = await selectFindable(scope)
    .where(
      sql<boolean>`(select bool_and(strpos(' ' || translate(search_name, '-', ' '), ' ' || word) > 0)
        from regexp_split_to_table(searchable(${typed}), '[\\s-]+') word)`,
    )
    .orderBy('searchName')
    .limit(NAME_SEARCH.mostNames + 1)
    .execute();
  const tooMany = found.length > NAME_SEARCH.mostNames;
  return { names: tooMany ? [] : [...new Set(found.map(({ fullName }) => fullName))], tooMany };
}

interface Invite {
  id: string;
  name: string;
  sport: Sport;
  expiresAt: Date;
  gameId?: string;
  moments?: Moment[];
  note?: string;
}

async function invite(scope: MemberScope, { name, moments = [], ...plan }: Invite): Promise<void> {
  const { db, now, clubId, memberId } = scope;
  // Nothing that a member may see tells namesakes apart, so neither gets a mail meant for the other.
  const [listed, namesake] = await selectFindable(scope).where('fullName', '=', name).execute();
  if (!listed || namesake) throw new Refusal('not_invitable');
  const { federationNo } = listed;

  const earlier = await db
    .selectFrom('playInvite')
    .selectAll()
    .where('federationNo', '=', federationNo)
    .where('createdAt', '>', new Date(+now - 30 * DAY))
    .execute();
  const isSame = (other: (typeof earlier)[number]) =>
    plan.gameId
      ? other.gameId === plan.gameId && other.status !== 'withdrawn'
      : !other.gameId &&
        other.memberId === memberId &&
        other.status === 'open' &&
        other.expiresAt > now;
  if (earlier.some(isSame)) throw new Refusal('already_invited');
  const thisWeek = earlier.filter(({ createdAt }) => +createdAt > +now - 7 * DAY);
  if (thisWeek.length >= INVITES_TO_ONE.aWeek || earlier.length >= INVITES_TO_ONE.aMonth)
    throw new Refusal('invited_too_often');
  await invitesFrom.count(scope, memberId);

  await db
    .insertInto('playInvite')
    .values({ ...plan, memberId, federationNo, moments: JSON.stringify(moments), createdAt: now })
    .execute()
    .catch(refuseOn({ play_invite_pkey: 'id_already_used' }));
  mailPlayInvite.enqueue(scope, { clubId, id: plan.id });
}

/** No seat is kept for them, since they may never read the mail. */
export async function inviteListedToGame(
  scope: MemberScope,
  input: { id: string; name: string; gameId: string },
): Promise<void> {
  await requireInviting(scope);
  const { sport, startsAt } = await readGameFor(scope, input.gameId, 'invite');
  if (startsAt <= scope.now) throw new Refusal('start_passed');
  await invite(scope, { ...input, sport, expiresAt: startsAt });
}

export async function inviteListedToChallenge(scope: MemberScope, input: ListedChallenge) {
  const { sport } = input;
  const moments = inOrder(input.moments);
  const starts = startsOf(moments);
  await requireInviting(scope);
  requireFormat({ sport, format: 'singles' });
  requireStarts(starts, scope.now);
  if (!(await canPlayTogether(scope, sport, [scope.memberId])))
    throw new Refusal('sport_not_played');
  await requireFree(scope, moments, [scope.memberId]);
  await invite(scope, { ...input, moments, expiresAt: new Date(Math.max(...starts)) });
}

export async function listSent({ db, memberId, now, zone }: MemberScope) {
  // A game may have been moved since the invite was sent.
  const until = sql<Date>`coalesce((select starts_at from game_now where id = game_id), expires_at)`;
  const rows = await db
    .selectFrom('playInvite')
    .innerJoin('listEntry as entry', 'entry.federationNo', 'playInvite.federationNo')
    .select(['id', 'fullName as name', 'sport', 'gameId', 'status', until.as('expiresAt')])
    .where('memberId', '=', memberId)
    .where('status', 'in', ['open', 'declined'])
    .where(until, '>', now)
    .orderBy(until)
    .execute();
  return rows.map(({ status, expiresAt, ...row }) => ({
    ...row,
    declined: status === 'declined',
    until: toClubIso(zone, expiresAt),
  }));
}

/** The row stays, since its mail counts towards how often the other is asked. */
export async function withdrawInvite({ db, memberId }: MemberScope, id: string): Promise<void> {
  await db
    .updateTable('playInvite')
    .set({ status: sql`case status when 'open' then 'withdrawn' else status end` })
    .where('id', '=', id)
    .where('memberId', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
