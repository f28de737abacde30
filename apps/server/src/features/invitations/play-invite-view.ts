/** An invite to play as it stands now, for its mail and for its page. */
import type { Moment } from '@clubmatch/contract/fields';
import { leavesLeadTime } from '@clubmatch/domain/challenges';
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { asMember } from '../../platform/database/as-member';
import type { ClubScope } from '../../platform/database/scopes';
import type { Fact } from '../../platform/pages/layout';
import { notFound } from '../../platform/refusal';
import { takenMoments } from '../challenges/own-challenges';
import { viewGame } from '../games/listing';
import { phrasesIn } from '../notifications/mail/phrases';
import { invitationWords } from './mails';

/** Refuses once the invite is over, or its sender is gone or has blocked the number. */
export async function readPlayInvite(scope: ClubScope, id: string) {
  const { db, now } = scope;
  const invite = await db
    .selectFrom('playInvite as invite')
    .innerJoin('activeMember as sender', 'sender.id', 'invite.memberId')
    .select(['invite.id', 'memberId', 'federationNo', 'gameId', 'sport', 'note', 'status'])
    .select([
      'challengeId',
      sql<string>`display_name`.as('senderName'),
      sql<Language>`language`.as('language'),
      sql<Moment[]>`moments`.as('moments'),
    ])
    .where('invite.id', '=', id)
    .where(sql<boolean>`(game_id is not null or expires_at > ${now})`)
    .where(
      sql<boolean>`not exists (
        select from block where blocker_id = sender.id and blocked_no = invite.federation_no)`,
    )
    .executeTakeFirstOrThrow(notFound);
  const { gameId, memberId, moments } = invite;

  if (gameId) {
    const game = await viewGame(await asMember(scope, memberId), gameId);
    const { format, note, start, minutes, freeSeats } = game;
    // The game may have been moved since, so its own start counts.
    if (Date.parse(start) <= +now) throw notFound();
    const isOff = game.mine !== 'in' || ['lapsed', 'cancelled'].includes(game.status);
    const isFull = freeSeats === 0;
    return { ...invite, format, note, moments: [{ start, minutes }], isOff, isFull };
  }
  const taken = await takenMoments(scope, [[moments, [memberId]]]);
  const open = moments.filter(
    (moment) => !taken.includes(moment) && leavesLeadTime(Date.parse(moment.start), +now),
  );
  const isOff = open.length === 0;
  return { ...invite, format: 'singles' as const, moments: open, isOff, isFull: false };
}

export type PlayInvite = Awaited<ReturnType<typeof readPlayInvite>>;

export const canBeAccepted = ({ status, isOff, isFull }: PlayInvite) =>
  (status === 'open' || status === 'declined') && !isOff && !isFull;

/** Who asks, for what and when. It names no other player: the reader is not a member yet. */
export function describeInvite(invite: PlayInvite, language: Language, zone: string) {
  const say = phrasesIn(language, zone);
  const words = invitationWords[language];
  const [first] = invite.moments;
  const facts: Fact[] = [];
  if (first) facts.push([say.when(first)[0], invite.moments.map(say.span).join('\n')]);
  if (invite.note) facts.push([words.note, invite.note]);
  return { title: words.asks(invite.senderName, say.game(invite)), facts };
}
