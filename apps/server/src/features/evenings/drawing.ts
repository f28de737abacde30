/** Drawing a round, and changing the one that is on. */
import { randomInt } from 'node:crypto';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE } from '@clubmatch/domain/dates';
import { type DrawRequest, type Round, drawInSteps } from '@clubmatch/domain/draw';
import { tallyScores } from '@clubmatch/domain/evenings';
import { playersIn } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import type { Transact } from '../../platform/http/implement';
import { Refusal } from '../../platform/refusal';
import { canMeet, canPlay, pairsApart } from '../members/reach';
import { readForAction } from './actions';
import { type EveningRow, courtsAmong } from './evening';
import { type Night, isThere, pairingsIn, partnerOf, readNight } from './night';
import { tellOfRound } from './notices';

interface Wanted {
  id: string;
  number: number;
  replaces?: string;
}

const clockFrom = ({ now }: ClubScope, { roundMinutes }: EveningRow) =>
  roundMinutes === null ? null : new Date(+now + roundMinutes * MINUTE);

/** Each is looked up by their key. As a join, it tests every player against every rating. */
async function readLevels({ db }: ClubScope, { sport }: EveningRow, ids: string[]) {
  const { rows } = await sql<DrawRequest['players'][number]>`
    select asked.id, (select gender from member where id = asked.id) as gender,
           (select level from rating
            where holder_id = asked.id and sport = ${sport} and ranking = 'doubles') as level
    from unnest(${ids}::uuid[]) asked (id) where ${canPlay('asked.id')} order by 1`.execute(db);
  return rows;
}

/** Nothing if the round is there already, because another organiser was first or a reply was lost. */
async function prepare(scope: MemberScope, { id, number, replaces }: Wanted) {
  const evening = await readForAction(scope, id, 'runNight');
  const { rounds, players } = await readNight(scope, id);
  const existing = rounds[number - 1];
  if (existing && existing.id !== replaces) return undefined;
  if (number !== rounds.length + (replaces ? 0 : 1)) throw new Refusal('round_changed');
  if (existing?.pairings.some(({ score }) => score)) throw new Refusal('round_has_scores');

  const earlier = rounds.slice(0, number - 1);
  const there = players.filter(({ state }) => isThere(state));
  const resting = there.flatMap(({ person, rests }) => (rests.includes(number) ? person.id : []));
  const ids = there.flatMap(({ person }) => (resting.includes(person.id) ? [] : person.id));
  const named = await courtsAmong(scope, evening.sport, evening.courtIds);
  const courts = named.map(({ name }) => name);
  const standings = tallyScores(pairingsIn(earlier)).map((tally) => tally.id);
  const request: Omit<DrawRequest, 'seed'> = {
    players: await readLevels(scope, evening, ids),
    courts: courts.length || evening.courts,
    earlier: earlier.map(({ pairings, sittingOut }) => ({ matches: pairings, sittingOut })),
    together: there.flatMap((player): [string, string][] => {
      const partner = partnerOf(there, player);
      return partner && player.person.id < partner ? [[player.person.id, partner]] : [];
    }),
    apart: await pairsApart(scope, ids),
    mixed: evening.category === 'mixed',
    singles: evening.singles,
    ...(evening.style === 'mexicano' && standings.length > 0 && { standings }),
  };
  return { evening, courts, resting, request };
}

async function saveRound(
  scope: ClubScope,
  evening: EveningRow,
  number: number,
  round: Round,
  courts: string[],
) {
  const { db } = scope;
  const gameId = evening.id;
  await db
    .deleteFrom('eveningRound')
    .where('gameId', '=', gameId)
    .where('number', '=', number)
    .execute();
  await db
    .insertInto('eveningRound')
    .values({ gameId, number, endsAt: clockFrom(scope, evening), sittingOut: round.sittingOut })
    .execute();
  await db
    .insertInto('pairing')
    .values(
      round.matches.map((teams, index) => ({
        ...teams,
        gameId,
        round: number,
        position: index + 1,
        court: courts[index],
      })),
    )
    .execute();
}

async function searchRound(request: DrawRequest): Promise<Round> {
  const steps = drawInSteps(request);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await letOthersIn();
  }
}

/**
 * The search runs between two transactions, so it holds neither the club's lock nor the embedded
 * database. Only if the evening changed meanwhile does it run again, inside the second.
 */
export async function drawNextRound(transact: Transact, wanted: Wanted): Promise<void> {
  const seed = randomInt(2 ** 31);
  const before = await transact('read', (scope) => prepare(scope, wanted));
  if (!before) return;
  const early = await searchRound({ ...before.request, seed });

  await transact('write', async (scope) => {
    const prepared = await prepare(scope, wanted);
    if (!prepared) return;
    const { evening, courts, request, resting } = prepared;
    const stands = isDeepStrictEqual(request, before.request);
    const { matches, sittingOut } = stands ? early : await searchRound({ ...request, seed });
    if (matches.length === 0) throw new Refusal('too_few_players');
    const round = { matches, sittingOut: [...sittingOut, ...resting] };
    await saveRound(scope, evening, wanted.number, round, courts);
    tellOfRound(scope, evening, wanted.number, [...matches.flatMap(playersIn), ...sittingOut]);
  });
}

function roundThatIsOn({ rounds }: Night, roundId: string) {
  const round = rounds.at(-1);
  if (round?.id !== roundId) throw new Refusal('round_changed');
  return round;
}

interface OfRound {
  id: string;
  roundId: string;
}

/** One of the two may be at the side: sitting out, or checked in after the draw. */
export async function swapPlayers(
  scope: MemberScope,
  { id, roundId, oneId, otherId }: OfRound & { oneId: string; otherId: string },
): Promise<void> {
  const { db } = scope;
  const evening = await readForAction(scope, id, 'runNight');
  const night = await readNight(scope, id);
  const round = roundThatIsOn(night, roundId);
  const two = [oneId, otherId];
  const there = night.players.flatMap(({ person, state }) => (isThere(state) ? person.id : []));
  const touched = round.pairings.filter((each) => playersIn(each).some((p) => two.includes(p)));
  const known = [...there, ...touched.flatMap(playersIn)];
  if (oneId === otherId || touched.length === 0 || !two.every((each) => known.includes(each)))
    throw new Refusal('swap_not_possible');
  if (touched.some(({ score }) => score)) throw new Refusal('round_has_scores');

  const swapped = (ids: string[]) =>
    ids.map((each) => (each === oneId ? otherId : each === otherId ? oneId : each));
  for (const pairing of touched) {
    const teams = { a: swapped(pairing.a), b: swapped(pairing.b) };
    if (!(await canMeet(scope, playersIn(teams)))) throw new Refusal('swap_not_possible');
    // A new id, so that a score that is still on its way does not count for other teams.
    await db
      .updateTable('pairing')
      .set({ ...teams, id: sql`gen_random_uuid()` })
      .where('gameId', '=', id)
      .where('id', '=', pairing.id)
      .execute();
  }
  const nowPlaying = swapped(touched.flatMap(playersIn));
  const benched = two.filter((each) => !nowPlaying.includes(each) && there.includes(each));
  await db
    .updateTable('eveningRound')
    .set({ sittingOut: [...round.sittingOut.filter((each) => !two.includes(each)), ...benched] })
    .where('gameId', '=', id)
    .where('id', '=', roundId)
    .execute();
  tellOfRound(scope, evening, round.number, [...nowPlaying, ...benched]);
}

export async function restartClock(scope: MemberScope, { id, roundId }: OfRound): Promise<void> {
  const evening = await readForAction(scope, id, 'runNight');
  roundThatIsOn(await readNight(scope, id), roundId);
  await scope.db
    .updateTable('eveningRound')
    .set({ endsAt: clockFrom(scope, evening) })
    .where('gameId', '=', id)
    .where('id', '=', roundId)
    .execute();
}
