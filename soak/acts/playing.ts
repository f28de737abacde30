import { randomUUID } from 'node:crypto';
import type { Score } from '@clubmatch/contract/results';
import { sql } from 'kysely';
import { type Act, often, one, type Turn, words } from './turn';

function someScore({ random }: Turn): typeof Score.infer {
  const set = (): [number, number] => [6, random.between(3, 4)];
  const sets = [set(), set()];
  if (random.chance(0.5)) sets.forEach((games) => games.reverse());
  return { format: 'sets', ending: 'finished', sets, awardedTo: null };
}

const attendMatches: Act = async (turn) => {
  const { api, logbook, random, now } = turn;
  for (const { id, start, status, court } of (await api.agenda.get()).matches) {
    const isOver = Date.parse(start) < now;
    if (status !== 'scheduled') continue;
    if (random.chance(0.08)) {
      await (isOver ? api.matches.callOff({ id }) : api.matches.cancel({ id }));
      logbook.promise(`called off ${id}`, sql`match where id = ${id} and status <> 'scheduled'`);
    } else if (isOver) {
      await api.results.get({ id });
      await api.results.report({ id, reportId: randomUUID(), score: someScore(turn) });
      logbook.promise(`result ${id}`, sql`result where match_id = ${id}`);
      if (random.chance(0.1)) await api.games.repeat({ id: randomUUID(), matchId: id });
    } else if (court.state === 'held') {
      await api.matches.get({ id });
      await api.matches.recordCourt({ id, courtId: court.id });
      await api.calendar.event({ id });
    }
  }
};

const answerResults: Act = async ({ api, logbook, random, id: me }) => {
  for (const { match, report, status } of (await api.results.open()).items) {
    const { id, players } = match;
    const mySide = players.find((player) => player.id === me)?.side;
    if (status !== 'awaiting_confirmation' || !report || report.side === mySide) continue;
    if (random.chance(0.15)) {
      await api.results.dispute({ id, reportId: report.id, reason: words() });
    } else {
      await api.results.confirm({ id, reportId: report.id });
      logbook.promise(
        `confirmed ${id}`,
        sql`match where id = ${id} and status in ('confirmed', 'void')`,
      );
    }
  }
};

const followTheClub: Act = async (turn) => {
  const { api, logbook, id: me } = turn;
  const ranking = { sport: 'tennis', ranking: 'singles' } as const;
  await Promise.all([api.ratings.ranking(ranking), api.ratings.place(ranking)]);
  const match = one(turn, (await api.feed.list({})).items)?.match;
  if (!match?.players[0]) return;
  const [{ id }, player] = [match, { id: match.players[0].id }];
  await Promise.all([api.ratings.standings(player), api.feed.headToHead(player)]);
  await api.feed.setKudos({ id, given: true });
  logbook.promise(`kudos ${id} ${me}`, sql`kudos where match_id = ${id} and member_id = ${me}`);
};

export const playing = [
  ...often(8, attendMatches),
  ...often(6, answerResults),
  ...often(2, followTheClub),
];
