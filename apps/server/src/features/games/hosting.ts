import type { NewGame } from '@clubmatch/contract/games';
import { MAX_HOSTED, seatsIn } from '@clubmatch/domain/games';
import { spanOf } from '@clubmatch/domain/moments';
import type { MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { Refusal, refuseOn } from '../../platform/refusal';
import { openThread } from '../chat/threads';
import { occupiedAmong } from '../matches/occupied';
import { requireFormat, requireStarts } from '../matches/offers';
import { keepPace } from '../members/pace';
import { canPlayTogether } from '../members/playing';
import { gameRefusals, readVisibleGame } from './actions';
import { setSeats } from './game';
import { tell } from './notices';
import { reviewGameAt, settleGamesAround } from './seating';
import { endGame } from './seats';

async function seatNamed(scope: MemberScope, { id, inviteeIds, partnerId }: NewGame) {
  const opponents = inviteeIds.filter((invitee) => invitee !== partnerId);
  await setSeats(scope, id, [scope.memberId], 'in', partnerId ? 'a' : null);
  if (partnerId) await setSeats(scope, id, [partnerId], 'invited', 'a');
  await setSeats(scope, id, opponents, 'invited', partnerId ? 'b' : null);
}

export async function openGame(scope: MemberScope, input: NewGame): Promise<void> {
  const { db, now, memberId: hostId } = scope;
  const { id, sport, format, lowestLevel, highestLevel, note, inviteeIds, partnerId } = input;
  const hosted = await db
    .selectFrom('game')
    .select('id')
    .where('hostId', '=', hostId)
    .where('status', '=', 'open')
    .where('startsAt', '>', now)
    .execute();

  const span = spanOf(input);
  const times = { startsAt: new Date(span.start), endsAt: new Date(span.end) };
  await keepPace(scope, 'invitations');
  requireFormat(input);
  requireStarts([span.start], now);
  if (inviteeIds.length >= seatsIn(format) || (partnerId && !inviteeIds.includes(partnerId)))
    throw new Refusal('invalid_input');
  if (hosted.length >= MAX_HOSTED)
    throw new Refusal('too_many_games', { values: { limit: MAX_HOSTED } });
  const everybody = [hostId, ...inviteeIds];
  const occupied = await occupiedAmong(scope, everybody, { kind: 'seat', ...times });
  if (occupied.includes(hostId)) throw new Refusal('you_are_busy');
  if (occupied.length > 0 || !(await canPlayTogether(scope, sport, everybody)))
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
      openedBy: hostId,
      threadId,
      tendAt: now,
    })
    .execute()
    .catch(refuseOn({ game_pkey: 'invalid_input', levels_in_order: 'levels_out_of_order' }));
  await seatNamed(scope, input);
  await reviewGameAt(scope, id, now);
  tell(scope, { id, ...times }, 'invited', inviteeIds);
  await settleGamesAround(scope, { id, ...times }, [hostId]);
}

export async function cancelGame(scope: MemberScope, id: string): Promise<void> {
  const game = await readVisibleGame(scope, id);
  if (game.status === 'cancelled' && game.hostId === scope.memberId) return;
  requireOpen(gameRefusals(scope, game), 'cancel');
  await endGame(scope, game, 'cancelled');
}
