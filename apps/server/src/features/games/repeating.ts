import { addDays } from '@clubmatch/domain/dates';
import { givesNotice } from '@clubmatch/domain/challenges';
import { rangeAround } from '@clubmatch/domain/games';
import type { Duration } from '@clubmatch/domain/moments';
import { otherSide } from '@clubmatch/domain/sports';
import { instantAt, toClubIso, wallTime } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { sendChallenge } from '../challenges/sending';
import { duosOf } from '../duos/own-duos';
import { readMatch } from '../matches/own-matches';
import { idsOf, levelsOf } from './game';
import { openGame } from './hosting';

/** The same weekday and time on the club's clock, in the first later week that can be arranged. */
function weekLater({ zone, now }: MemberScope, start: string): string {
  const { date, minutes } = wallTime(zone, Date.parse(start));
  for (let weeks = 1; ; weeks++) {
    const next = instantAt(zone, addDays(date, 7 * weeks), minutes);
    if (givesNotice(next, +now)) return toClubIso(zone, next);
  }
}

/** A challenge for singles and for two duos. Any other four get a game, with their seats kept. */
export async function repeatMatch(scope: MemberScope, matchId: string, id: string) {
  const { sport, format, sides, mySide, ...match } = await readMatch(scope, matchId);
  const moment = { start: weekLater(scope, match.start), minutes: match.minutes as Duration };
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
  await openGame(scope, { id, sport, format, ...moment, ...range, note: '', inviteeIds });
  return 'game' as const;
}
