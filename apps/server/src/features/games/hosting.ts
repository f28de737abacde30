import type { NewGame } from '@clubmatch/contract/games';
import { MAX_HOSTED, seatsIn } from '@clubmatch/domain/games';
import { spanOf } from '@clubmatch/domain/moments';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { openThread } from '../chat/threads';
import { requireFormat, requireStarts } from '../matches/scheduling';
import { keepPace } from '../members/pace';
import { canPlayTogether } from '../members/playing';
import { endGame, tendAt } from './calling';
import { announceGame, readGame, setSeats, tell } from './game';
import { busyAmong } from './seating';

export async function openGame(scope: MemberScope, input: NewGame): Promise<void> {
  const { db, now, memberId: hostId } = scope;
  const { id, sport, format, lowestLevel, highestLevel, note, inviteeIds, partnerId } = input;
  const hosted = await db
    .selectFrom('game')
    .select(['id', 'status', 'matchId'])
    .where('hostId', '=', hostId)
    .where('startsAt', '>', now)
    .execute();
  if (hosted.some((game) => game.id === id)) return;

  const span = spanOf(input);
  const times = { startsAt: new Date(span.start), endsAt: new Date(span.end) };
  await keepPace(scope, 'invitations');
  requireFormat(input);
  requireStarts([span.start], now);
  if (inviteeIds.length >= seatsIn(format) || (partnerId && !inviteeIds.includes(partnerId)))
    throw new Refusal('invalid_input');
  if (hosted.filter(({ status, matchId }) => status === 'open' && !matchId).length >= MAX_HOSTED)
    throw new Refusal('too_many_games', { values: { limit: MAX_HOSTED } });
  const everybody = [hostId, ...inviteeIds];
  const busy = await busyAmong(scope, { ...times, matchId: null }, everybody);
  if (busy.includes(hostId)) throw new Refusal('you_are_busy');
  if (busy.length > 0 || !(await canPlayTogether(scope, sport, everybody)))
    throw new Refusal(inviteeIds.length > 0 ? 'player_unavailable' : 'sport_not_played');

  const threadId = await openThread(scope, {
    memberIds: [hostId],
    about: { kind: 'game', id, sport, startsAt: times.startsAt },
  });
  await db
    .insertInto('game')
    .values({
      id,
      sport,
      format,
      ...times,
      lowestLevel,
      highestLevel,
      note,
      hostId,
      partnerId,
      threadId,
      tendAt: now,
    })
    .execute()
    .catch(refuseOn({ game_pkey: 'invalid_input', levels_in_order: 'levels_out_of_order' }));
  await setSeats(scope, id, [hostId], 'in');
  await setSeats(scope, id, inviteeIds, 'invited');
  await tendAt(scope, id, now);
  const game = await readGame(scope, id);
  tell(scope, game, 'invited', inviteeIds);
  announceGame(scope, game);
}

export async function cancelGame(scope: MemberScope, id: string): Promise<void> {
  const game = await readGame(scope, id);
  if (game.hostId !== scope.memberId) throw notFound();
  if (game.status === 'cancelled') return;
  if (game.status !== 'open' || game.matchId) throw new Refusal('game_closed');
  await endGame(scope, game, 'cancelled');
}
