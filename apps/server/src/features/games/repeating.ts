import { rangeAround } from '@clubmatch/domain/games';
import type { Duration } from '@clubmatch/domain/moments';
import { otherSide } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { sendChallenge } from '../challenges/sending';
import { duosOf } from '../duos/own-duos';
import { matchRefusals } from '../matches/actions';
import { readMatch } from '../matches/own-matches';
import { idsOf, levelsOf } from './game';
import { openGame } from './hosting';

async function madeWith({ db }: MemberScope, id: string) {
  const game = await db.selectFrom('game').select('id').where('id', '=', id).executeTakeFirst();
  return game ? ('game' as const) : ('challenge' as const);
}

/**
 * Asks the same players again, for `start` or for the same time next week. Singles and two duos get
 * a challenge. Any other four get a game, with their seats kept and in the same teams.
 */
export async function repeatMatch(
  scope: MemberScope,
  input: { matchId: string; id: string; start?: string },
) {
  const { matchId, id, start } = input;
  if (await isRepeat(scope, id, input)) return madeWith(scope, id);
  const match = await readMatch(scope, matchId);
  const refusal = matchRefusals(scope, match)[start ? 'offerNewTime' : 'repeat'];
  // Next week is offered once the match has begun, but may be asked for earlier.
  if (refusal && refusal !== 'result_too_early') throw new Refusal(refusal);
  const { sport, format, sides, mySide } = match;
  const moment = {
    start: start ?? toClubIso(scope.zone, match.nextWeek),
    minutes: match.minutes as Duration,
  };
  const [ours, theirs] = [idsOf(sides[mySide]), idsOf(sides[otherSide(mySide)])];

  async function sideIdOf([one = '', other]: string[]) {
    if (!other) return one;
    return (await duosOf(scope, one)).find((duo) => duo.sport === sport && duo.partner.id === other)
      ?.id;
  }
  const opponentId = (await sideIdOf(ours)) && (await sideIdOf(theirs));
  if (opponentId) {
    await sendChallenge(scope, { id, sport, format, opponentId, moments: [moment], note: '' });
    return 'challenge' as const;
  }

  const players = [...ours, ...theirs];
  const range = rangeAround(...(await levelsOf(scope, { sport, format }, players)).values());
  const inviteeIds = players.filter((player) => player !== scope.memberId);
  const partnerId = ours.find((player) => player !== scope.memberId);
  await openGame(scope, {
    id,
    sport,
    format,
    ...moment,
    ...range,
    note: '',
    inviteeIds,
    partnerId,
  });
  return 'game' as const;
}
