/** A court that is short asks the group's reserves, and then, if the group allows, the club. */
import { mayCallAt, nextCallAt } from '@clubmatch/domain/games';
import { wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { seatingOf, setSeats, stateOf } from '../games/game';
import { reviewGameAt } from '../games/seating';
import { pairsApart } from '../members/reach';
import { ofDates, readAnswers } from './answers';
import { type CourtRow, playersOn } from './courts';
import { type GroupRow, memberOf } from './group';
import { tellReserves } from './notices';

/** Reserves, and regulars who never answered, who are free and have not heard of this seat. */
async function unaskedReserves(scope: ClubScope, court: CourtRow): Promise<string[]> {
  const players = playersOn(court, scope.now);
  const free = (await readAnswers(scope, ofDates([{ id: court.dateId as string }])))
    .filter(({ answer }) => answer === 'unanswered' || answer === 'in')
    .flatMap(({ memberId }) => (stateOf(court, memberId) ? [] : memberId));
  const apart = await pairsApart(scope, [...players, ...free]);
  const clashing = apart.filter((pair) => pair.some((id) => players.includes(id))).flat();
  return free.filter((id) => !clashing.includes(id));
}

/** Takes the next step for a short court, and answers with the time of the one after, if any. */
export async function askForSubstitutes(scope: ClubScope, group: GroupRow, court: CourtRow) {
  const { db, zone } = scope;
  const [now, start] = [+scope.now, +court.startsAt];
  if (court.openToClub) return undefined;
  // A substitute whom a player has named gets the first say.
  if (seatingOf(court, scope.now).freeSeats <= 0) return nextCallAt(now, start);

  const reserves = await unaskedReserves(scope, court);
  if (reserves.length > 0) {
    if (mayCallAt(wallTime(zone, now).minutes, now, start)) {
      await setSeats(scope, court.id, reserves, 'told');
      tellReserves(scope, court, reserves);
    }
    return nextCallAt(now, start);
  }
  if (!group.asksClub) return undefined;

  const asked = court.seats.filter(
    ({ person, state }) => state === 'told' && memberOf(group, person.id),
  );
  const clubsTurn = Math.max(...asked.map(({ since }) => nextCallAt(Date.parse(since), start)));
  if (now < clubsTurn) return clubsTurn;
  await db.updateTable('game').set({ openToClub: true }).where('id', '=', court.id).execute();
  await reviewGameAt(scope, court.id, scope.now);
  return undefined;
}
