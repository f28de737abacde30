// What members do. An act looks at a screen's data, does what is there to be done, and promises
// the row that an acknowledged write must have left. Another act is one more entry here.
import { randomUUID } from 'node:crypto';
import type { Score } from '@clubmatch/contract/results';
import { addDays, DAY, HOUR } from '@clubmatch/domain/dates';
import { noticeKinds } from '@clubmatch/domain/notices';
import { DEFAULT_ZONE, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { Member } from './joining';
import { PRIVATE, type Logbook } from './logbook';

interface Turn extends Member {
  members: Member[];
  logbook: Logbook;
  now: number;
}

export type Act = (turn: Turn) => Promise<unknown>;

const often = (weight: number, act: Act) => ({ weight, act });
const words = () => `${PRIVATE} ${randomUUID()}`;
const one = <T>({ random }: Turn, items: T[]): T | undefined => random.pick(items);
const dateIn = ({ now }: Turn, days: number) => addDays(wallTime(DEFAULT_ZONE, now).date, days);

/** From a few evening hours only, so that matches often clash. */
const soon = ({ now, random }: Turn) => ({
  start: new Date(now + random.between(0, 2) * DAY + random.between(9, 11) * HOUR).toISOString(),
  minutes: 90 as const,
});

function someScore({ random }: Turn): typeof Score.infer {
  const set = (): [number, number] => [6, random.between(0, 4)];
  const sets = [set(), set()];
  if (random.chance(0.5)) sets.forEach((games) => games.reverse());
  return { format: 'sets', ending: 'finished', sets, awardedTo: null };
}

export const memberActs = {
  challenge: often(4, async (turn) => {
    const { api, logbook } = turn;
    const found = one(turn, (await api.find.singles({ sport: 'tennis', days: 7 })).items);
    if (!found) return;
    const [id, sport, opponentId] = [randomUUID(), 'tennis' as const, found.member.id];
    await api.find.moments({ id: opponentId, sport });
    await api.challenges.send({ id, sport, opponentId, moments: [soon(turn)], note: words() });
    logbook.promise(`challenge ${id}`, sql`challenge where id = ${id}`);
  }),

  answerChallenges: often(6, async ({ api, logbook, random }) => {
    for (const { id, incoming, moments } of (await api.agenda.get()).challenges) {
      const stands = (status: string) =>
        logbook.promise(`${status} ${id}`, sql`challenge where id = ${id} and status = ${status}`);
      if (random.chance(0.1)) {
        await (incoming ? api.challenges.decline({ id }) : api.challenges.withdraw({ id }));
        stands(incoming ? 'declined' : 'withdrawn');
      } else if (incoming && moments[0]) {
        const { matchId } = await api.challenges.accept({ id, start: moments[0].start });
        stands('accepted');
        logbook.promise(`match ${matchId}`, sql`challenge where match_id = ${matchId}`);
      }
    }
  }),

  attendMatches: often(5, async (turn) => {
    const { api, logbook, random, now } = turn;
    for (const { id, start, status, court } of (await api.agenda.get()).matches) {
      const isOver = Date.parse(start) < now;
      if (status !== 'scheduled') continue;
      if (random.chance(0.08)) {
        await (isOver ? api.matches.callOff({ id }) : api.matches.cancel({ id }));
        logbook.promise(`called off ${id}`, sql`match where id = ${id} and status <> 'scheduled'`);
      } else if (isOver) {
        const reportId = randomUUID();
        await api.results.report({ id, reportId, score: someScore(turn) });
        logbook.promise(`result ${id}`, sql`result where match_id = ${id}`);
      } else if (court.state === 'held') {
        await api.matches.recordCourt({ id, courtId: court.id });
      }
    }
  }),

  answerResults: often(3, async ({ api, logbook, random, id: me }) => {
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
  }),

  chat: often(3, async (turn) => {
    const { api, logbook } = turn;
    const { challenges, matches } = await api.agenda.get();
    const threadId = one(turn, [...challenges, ...matches])?.threadId;
    if (!threadId) return;
    const message = { threadId, id: randomUUID(), body: words() };
    const { seq } = await api.chat.send(message);
    logbook.promise(
      `message ${message.id}`,
      sql`message where thread_id = ${threadId} and seq = ${seq} and body = ${message.body}`,
    );
    const { lastSeq } = await api.chat.messages({ id: threadId });
    await api.chat.markRead({ id: threadId, seq: lastSeq });
    await api.chat.conversations({});
  }),

  changeAvailability: often(1, async (turn) => {
    const { api, logbook, random } = turn;
    const [id, date] = [randomUUID(), dateIn(turn, random.between(1, 5))];
    const hours = { from: '09:00', to: '12:00' };
    const added = [{ weekday: random.between(0, 6), ...hours }];
    await api.availability.changeWeek({ id, sport: 'tennis', added, removed: [] });
    const exception = { id, available: false, firstDate: date, lastDate: date, sport: null };
    await api.availability.saveException({ ...exception, ...hours });
    const { exceptions } = await api.availability.get();
    if (!exceptions.some((saved) => saved.id === id)) logbook.breach(`Lost: exception ${id}`);
  }),

  followTheClub: often(1, async (turn) => {
    const { api, logbook, id: me } = turn;
    await api.ratings.ranking({ sport: 'tennis', ranking: 'singles' });
    await api.ratings.standings({ id: me });
    const id = one(turn, (await api.feed.list({})).items)?.match.id;
    if (!id) return;
    await api.feed.setKudos({ id, given: true });
    logbook.promise(`kudos ${id} ${me}`, sql`kudos where match_id = ${id} and member_id = ${me}`);
  }),

  changeSettings: often(1, async ({ api, logbook, random, id }) => {
    const language = random.pick(['nl', 'en'] as const);
    await api.members.setLanguage({ language });
    logbook.promise(`language ${id}`, sql`member where id = ${id} and language = ${language}`);
    await api.notifications.switchKind({ kind: random.pick(noticeKinds), on: random.chance(0.8) });
  }),
};

/** Each of these, every day. */
export const adminActs: { [name: string]: Act } = {
  async bookCourt(turn) {
    const { api, logbook } = turn;
    const courtIds = [turn.random.pick((await api.courts.list()).items).id];
    const [note, hours] = [words(), { from: '19:00', to: '20:00', weeks: 1 }];
    await api.courts.book({ id: randomUUID(), courtIds, date: dateIn(turn, 1), note, ...hours });
    logbook.promise(`booking ${note}`, sql`court_booking where note = ${note}`);
    await api.courts.vouch();
  },

  async rule(turn) {
    const { api, logbook, random } = turn;
    const confirmed = (await api.results.confirmed({})).items.slice(0, 1);
    for (const { match, report, status, mayRule } of [
      ...(await api.results.disputes({})).items,
      ...confirmed,
    ]) {
      const { id } = match;
      if (!mayRule || !report) continue;
      if (status === 'disputed' && random.chance(0.7)) {
        await api.results.uphold({ id, reportId: report.id });
      } else {
        await api.results.void({ id });
        logbook.promise(`voided ${id}`, sql`match where id = ${id} and status = 'void'`);
      }
    }
  },
};
