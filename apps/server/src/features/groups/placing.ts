/** At a date's deadline, its places go to those who are in. */
import { randomUUID } from 'node:crypto';
import { leavesLeadTime } from '@clubmatch/domain/challenges';
import { rangeAround } from '@clubmatch/domain/games';
import { givePlaces } from '@clubmatch/domain/group-places';
import { sides } from '@clubmatch/domain/sports';
import { playersIn } from '@clubmatch/domain/teams';
import type { ClubScope } from '../../platform/database/scopes';
import { idsOf, seatingOf, setSeats } from '../games/game';
import { insertGame } from '../games/hosting';
import { settleSeats } from '../games/seating';
import { pairsApart } from '../members/reach';
import { type SeriesDate, readDate } from '../series/series';
import { applyAnswers, ofDates } from './answers';
import { GROUP, type GroupRow, joinedIn } from './group';
import { tellOfGroupDate } from './notices';
import { earlierRounds, readTurns } from './turns';

async function draw(scope: ClubScope, group: GroupRow, date: SeriesDate) {
  const inIds = idsOf(seatingOf(date, scope.now).players);
  const turnsOf = await readTurns(scope, group, date.startsAt);
  return givePlaces({
    regulars: joinedIn(group)
      .filter(({ id }) => inIds.includes(id))
      .map(turnsOf),
    format: date.format,
    courts: date.courts,
    apart: await pairsApart(scope, inIds),
    earlier: await earlierRounds(scope, group, date.startsAt),
    seed: Math.floor(+date.startsAt / 1000),
  });
}

/**
 * Each court becomes a game, and those who sit out are its waiting list. The date keeps its own
 * seats as the record of who sat out. A date for which nobody is in is off.
 */
export async function placeDate(scope: ClubScope, group: GroupRow, id: string): Promise<void> {
  const { db, now } = scope;
  await applyAnswers(scope, ofDates([{ id }]));
  const date = await readDate(scope, GROUP, id);
  const { courts, sittingOut } = await draw(scope, group, date);
  const status = courts.length > 0 && date.endsAt > now ? 'full' : 'lapsed';
  await db.updateTable('game').set({ status }).where('id', '=', id).execute();
  if (status === 'lapsed') return;
  await setSeats(scope, id, sittingOut, 'waiting');

  const { sport, format, startsAt, endsAt, rated } = date;
  const range = rangeAround(...joinedIn(group, 'regular').map(({ level }) => level));
  const shortNotice = !leavesLeadTime(+startsAt, +now);
  const shared = { dateId: id, sport, format, startsAt, endsAt, rated, shortNotice, ...range };
  const waitsFor = [];
  for (const [index, teams] of courts.entries()) {
    const [courtId, players] = [randomUUID(), playersIn(teams)];
    const own = {
      id: courtId,
      hostId: players[0] as string,
      courtIds: date.courtIds.slice(index, index + 1),
    };
    await insertGame(scope, { ...shared, ...own, openToClub: false }, players);
    for (const side of sides) await setSeats(scope, courtId, teams[side], 'in', side);
    const court = await settleSeats(scope, courtId);
    if (court.status === 'open') tellOfGroupDate(scope, date, 'askingOthers', players);
    waitsFor.push(courtId);
  }
  for (const courtId of waitsFor) await setSeats(scope, courtId, sittingOut, 'waiting');
  tellOfGroupDate(scope, date, 'sittingOut', sittingOut);
}
