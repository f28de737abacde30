import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { type Act, dateIn, often, one, soon, words } from './turn';

const GAMES = [
  { sport: 'tennis', format: 'singles' },
  { sport: 'padel', format: 'doubles' },
] as const;

export const challenge: Act = async (turn) => {
  const { api, logbook, random } = turn;
  const game = (await api.duos.mine()).duos.length > 0 ? random.pick(GAMES) : GAMES[0];
  const opponentId = one(turn, (await api.find.search({ ...game, days: 7 })).items)?.id;
  if (!opponentId) return;
  const id = randomUUID();
  await api.find.moments({ ...game, id: opponentId });
  await api.ratings.stakes({ ...game, opponentId });
  await api.challenges.send({ ...game, id, opponentId, moments: [soon(turn)], note: words() });
  logbook.promise(`challenge ${id}`, sql`challenge where id = ${id}`);
};

const answerChallenges: Act = async (turn) => {
  const { api, logbook, random } = turn;
  for (const { id, incoming, theirMoments } of (await api.agenda.get()).challenges) {
    const stands = (status: string) =>
      logbook.promise(`${status} ${id}`, sql`challenge where id = ${id} and status = ${status}`);
    if (random.chance(0.1)) {
      await (incoming ? api.challenges.decline({ id }) : api.challenges.withdraw({ id }));
      stands(incoming ? 'declined' : 'withdrawn');
    } else if (incoming && random.chance(0.1)) {
      await api.challenges.get({ id });
      await api.challenges.counter({ id, moments: [soon(turn)] });
    } else if (theirMoments[0]) {
      const { matchId } = await api.challenges.accept({ id, start: theirMoments[0].start });
      stands('accepted');
      logbook.promise(`match ${matchId}`, sql`challenge where match_id = ${matchId}`);
    }
  }
};

const moveMatches: Act = async (turn) => {
  const { api, random, now } = turn;
  const toCome = (await api.agenda.get()).matches.filter(({ start }) => Date.parse(start) > now);
  for (const { id, proposal } of toCome) {
    if (!proposal) await api.matches.proposeMove({ id, start: soon(turn).start });
    else if (!proposal.ours)
      await api.matches.answerMove({ id, start: proposal.start, agree: random.chance(0.8) });
  }
};

const changeAvailability: Act = async (turn) => {
  const { api, logbook, random } = turn;
  const [id, date] = [randomUUID(), dateIn(turn, random.between(1, 5))];
  const hours = { from: '09:00', to: '12:00' };
  const added = [{ weekday: random.between(0, 6), ...hours }];
  await api.find.demand({ sport: 'tennis' });
  await api.availability.changeWeek({ id, sport: 'tennis', added, removed: [] });
  const exception = { id, available: false, firstDate: date, lastDate: date, sport: null };
  await api.availability.saveException({ ...exception, ...hours });
  const { exceptions } = await api.availability.get();
  if (!exceptions.some((saved) => saved.id === id)) logbook.breach(`Lost: exception ${id}`);
  if (random.chance(0.3)) await api.availability.removeException({ id });
};

export const arranging = [
  ...often(8, challenge),
  ...often(10, answerChallenges),
  ...often(3, moveMatches),
  ...often(1, changeAvailability),
];
