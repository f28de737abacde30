import type { Person } from '@clubmatch/contract/fields';
import type { NamedPlayer } from '@clubmatch/contract/games';
import { rangeAround } from '@clubmatch/domain/games';
import { isFor } from '@clubmatch/domain/genders';
import { type GameDuration, durations } from '@clubmatch/domain/moments';
import { type Side, otherSide } from '@clubmatch/domain/sports';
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
 * What was agreed for a match. One that came from a challenge had no game to say so. A ladies' game
 * that is repeated by a man who was invited to it becomes one for anybody.
 */
async function termsOf({ db, memberId }: MemberScope, matchId: string) {
  const { rated, openToClub, category, gender } = await db
    .selectFrom('match')
    .leftJoin('game', 'game.matchId', 'match.id')
    .innerJoin('member', (join) => join.on('member.id', '=', memberId))
    .select(['match.rated', 'openToClub', 'category', 'gender'])
    .where('match.id', '=', matchId)
    .executeTakeFirstOrThrow();
  return {
    rated,
    openToClub: openToClub ?? true,
    category: isFor(category, gender) ? category : null,
  };
}

/**
 * Asks the same players again, for `start` or for the same time next week. Singles and two duos get
 * a challenge. Any other four, a match with a guest and a short one get a game, with the seats kept
 * and in the same teams.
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
    minutes: match.minutes as GameDuration,
  };
  const terms = await termsOf(scope, matchId);
  const [ours, theirs] = [idsOf(sides[mySide]), idsOf(sides[otherSide(mySide)])];

  async function sideIdOf([one = '', other]: string[]) {
    if (!other) return one;
    return (await duosOf(scope, one)).find((duo) => duo.sport === sport && duo.partner.id === other)
      ?.id;
  }
  const opponentId = (await sideIdOf(ours)) && (await sideIdOf(theirs));
  const minutes = durations.find((each) => each === moment.minutes);
  if (opponentId && minutes && ![...sides.a, ...sides.b].some(({ guest }) => guest)) {
    const moments = [{ ...moment, minutes }];
    await sendChallenge(scope, {
      id,
      sport,
      format,
      opponentId,
      moments,
      note: '',
      rated: terms.rated,
    });
    return 'challenge' as const;
  }

  const players = [...ours, ...theirs];
  const range = rangeAround(...(await levelsOf(scope, { sport, format }, players)).values());
  const again =
    (side: Side) =>
    ({ id: memberId, name, guest }: Person): NamedPlayer[] => {
      if (memberId === scope.memberId) return [];
      return [guest && name ? { guest: { name }, side } : { memberId, side }];
    };
  const named = [
    ...sides[mySide].flatMap(again('a')),
    ...sides[otherSide(mySide)].flatMap(again('b')),
  ];
  await openGame(scope, {
    id,
    sport,
    format,
    ...moment,
    ...range,
    note: '',
    ...terms,
    named,
  });
  return 'game' as const;
}
