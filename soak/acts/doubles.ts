import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { type Act, dateIn, often, one, soon, words } from './turn';

const sport = 'padel';
const PADEL = { sport, format: 'doubles' } as const;

const pairUp: Act = async (turn) => {
  const { api, logbook, random } = turn;
  const { duos, invites } = await api.duos.mine();
  if (duos[0]) return random.chance(0.1) && api.duos.dissolve({ id: duos[0].id });

  const id = invites[0]?.id ?? randomUUID();
  const stands = (status: string) =>
    logbook.promise(`${status} ${id}`, sql`duo_invite where id = ${id} and status = ${status}`);
  if (!invites[0]) {
    const memberId = one(turn, (await api.find.search({ ...PADEL, days: 7 })).items)?.id;
    if (memberId && !(await api.duos.invite({ id, sport, memberId })).formed)
      logbook.promise(`invite ${id}`, sql`duo_invite where id = ${id}`);
  } else if (random.chance(0.2)) {
    await (invites[0].incoming ? api.duos.decline({ id }) : api.duos.withdraw({ id }));
    stands(invites[0].incoming ? 'declined' : 'withdrawn');
  } else if (invites[0].incoming) {
    await api.duos.accept({ id });
    stands('accepted');
  }
};

const readTheBoard: Act = async (turn) => {
  const { api, logbook, id: me } = turn;
  const { items, own } = await api.partners.board({ sport });
  if (own) await api.partners.close({ sport });
  else await api.partners.save({ sport, weekdays: [1, 3], level: 3, body: words() });
  // Dissolving a duo closes its members' posts, so a member who has had one may find theirs closed.
  const hadDuo = sql`exists (select from duo where sport = ${sport} and ${me} in (member_a, member_b))`;
  logbook.promise(
    `post ${me}`,
    sql`partner_post where member_id = ${me} and (active = ${!own} or not active and ${hadDuo})`,
  );

  const id = one(turn, items)?.id;
  if (!id) return;
  await api.partners.reply({ id });
  logbook.promise(`reply ${id} ${me}`, sql`post_reply where post_id = ${id} and member_id = ${me}`);
};

const hostGame: Act = async (turn) => {
  const { api, logbook, random } = turn;
  const four = one(turn, (await api.find.fours({ sport, days: 7 })).items);
  const invitees = four?.teams.flat().slice(1, random.between(1, 4)) ?? [];
  const game = { ...PADEL, ...soon(turn), id: randomUUID(), lowestLevel: 1, highestLevel: 5 };
  await api.find.starts({ sport, date: dateIn(turn, 1), minutes: game.minutes });
  await api.games.create({ ...game, note: words(), inviteeIds: invitees.map(({ id }) => id) });
  logbook.promise(`game ${game.id}`, sql`game where id = ${game.id}`);
  if (random.chance(0.1)) await api.games.cancel({ id: game.id });
};

/** Everybody goes for the fullest games, so that last seats are fought over. */
const joinGame: Act = async (turn) => {
  const { api, logbook, random, id: me } = turn;
  const games = (await api.games.list(PADEL)).items
    .filter(({ status, mine }) => status === 'open' && mine !== 'in')
    .sort((a, b) => b.players.length - a.players.length);
  const joinable = games.filter(({ mine, freeSeats }) => mine === 'invited' || freeSeats > 0);
  const id = one(turn, joinable.slice(0, 4))?.id;
  if (!id) return;
  await api.games.get({ id });
  const { matchId } = await api.games.join({ id, orWait: true });
  logbook.promise(`seat ${id} ${me}`, sql`game_seat where game_id = ${id} and member_id = ${me}`);
  if (matchId) logbook.promise(`game of ${matchId}`, sql`game where match_id = ${matchId}`);
  if (random.chance(0.05)) await api.games.leave({ id });
};

const changeTeams: Act = async (turn) => {
  const { api, random, now, id: me } = turn;
  for (const { id, format, start, sides, looseTeams } of (await api.agenda.get()).matches) {
    if (format !== 'doubles' || Date.parse(start) < now) continue;
    const partnerId = random.pick([...sides.a, ...sides.b].filter((each) => each.id !== me)).id;
    if (looseTeams && random.chance(0.5)) await api.matches.choosePartner({ id, partnerId });
    else await api.games.dropOut({ id });
  }
};

export const doubles = [
  ...often(3, pairUp),
  ...often(1, readTheBoard),
  ...often(1, hostGame),
  ...often(4, joinGame),
  ...often(1, changeTeams),
];
