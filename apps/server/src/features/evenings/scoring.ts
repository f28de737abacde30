/** A court's score, and the end of the evening, at which the scores move levels. */
import { isDeepStrictEqual } from 'node:util';
import type { ScoreEntry } from '@clubmatch/contract/rounds';
import { asGames, fitsTotal } from '@clubmatch/domain/evenings';
import { playersIn } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { readVisibleEvening, scoreRefusal } from './actions';
import type { EveningRow } from './evening';
import { pairingsIn, readNight } from './night';
import { tellOfEvening } from './notices';

export async function enterScore(scope: MemberScope, entry: ScoreEntry): Promise<void> {
  const { id, pairingId, score, replaces } = entry;
  const evening = await readVisibleEvening(scope, id);
  const { rounds } = await readNight(scope, id);
  const pairing = pairingsIn(rounds).find((each) => each.id === pairingId);
  if (!pairing) throw new Refusal('round_changed');
  const isPlayer = playersIn(pairing).includes(scope.memberId);
  // Two players who entered the same score both hear that it worked.
  if (isPlayer && score && isDeepStrictEqual(pairing.score, score)) return;

  const refusal = scoreRefusal(scope, evening, pairing);
  if (refusal) throw new Refusal(refusal);
  if (!score && !evening.organises) throw notFound();
  if (score && !fitsTotal(score, evening))
    throw new Refusal('score_not_total', { values: { total: evening.pointsTotal ?? 0 } });
  if (pairing.score && ![replaces, score].some((each) => isDeepStrictEqual(each, pairing.score)))
    throw new Refusal('score_differs');

  await scope.db
    .updateTable('pairing')
    .set({
      scoreA: score?.a ?? null,
      scoreB: score?.b ?? null,
      setByOrganiser: evening.organises && score !== null && (!isPlayer || pairing.score !== null),
    })
    .where('gameId', '=', id)
    .where('id', '=', pairingId)
    .execute();
  if (!evening.closedAt || isDeepStrictEqual(pairing.score, score)) return;
  await sql`select take_back_evening(${id})`.execute(scope.db);
  await moveLevels(scope, evening);
  tellOfEvening(scope, evening, 'corrected', playersIn(pairing));
}

/** Closing again changes nothing, so the levels move once. */
export async function closeEvening(scope: ClubScope, evening: EveningRow) {
  const { db, now } = scope;
  const closed = await db
    .updateTable('evening')
    .set({ closedAt: now })
    .where('gameId', '=', evening.id)
    .where('closedAt', 'is', null)
    .returning('gameId')
    .executeTakeFirst();
  if (closed) await moveLevels(scope, evening);
}

async function moveLevels(scope: ClubScope, { id, sport, style }: EveningRow): Promise<void> {
  const { rounds, players } = await readNight(scope, id);
  const guests = players.flatMap(({ person }) => (person.guest ? person.id : []));
  const courts = pairingsIn(rounds).flatMap(({ a, b, score }) => {
    if (!score || playersIn({ a, b }).some((player) => guests.includes(player))) return [];
    const games = asGames(score, sport, style);
    return { a, b, gamesA: games.a, gamesB: games.b };
  });
  await sql`select move_levels_after_evening(${id}, ${sport}, ${JSON.stringify(courts)})`.execute(
    scope.db,
  );
}
