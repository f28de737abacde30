/**
 * What members start of their own accord, and what happens to them. Unlike an action that a reply
 * offers, any of these may be refused. The number says how often each is drawn.
 */
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { START_STEP_MINUTES } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';
import { addBooking } from '../features/courts/testing';
import { hostGame } from '../features/games/testing';
import { formGroup, goOnHoliday } from '../features/groups/testing';
import type { Phone } from './phone.testing';
import { plansOf, someScore } from './plans.testing';
import { MINUTES, SPORTS, type Stage } from './stage.testing';

type Act = (me: Phone, stage: Stage) => unknown;

const likelyMoments = ({ likelyStart }: Stage) =>
  [...new Set([likelyStart(), likelyStart()])].map(
    (start) => ({ start, minutes: MINUTES }) as const,
  );

const padelDuoOf = (phone: Phone) =>
  phone.replies()['duos.mine'].duos.find(({ sport }) => sport === 'padel');

const challenge: Act = (me, stage) => {
  const rival =
    padelDuoOf(me) &&
    stage
      .others(me)
      .map(padelDuoOf)
      .find((duo) => duo && duo.id !== padelDuoOf(me)?.id);
  const against = rival
    ? ({ sport: 'padel', format: 'doubles', opponentId: rival.id } as const)
    : ({
        sport: 'tennis',
        format: 'singles',
        opponentId: stage.random.pick(stage.others(me)).id,
      } as const);
  return me.api.challenges.send({
    id: randomUUID(),
    ...against,
    moments: likelyMoments(stage),
    note: '',
  });
};

const openGame: Act = async (me, { random, others, likelyStart }) => {
  const invitees = others(me).slice(0, random.pick([0, 2, 3, 3]));
  const inviteeIds = invitees.map(({ id }) => id);
  await hostGame(me, likelyStart(), {
    inviteeIds,
    partnerId: random.chance(0.5) ? inviteeIds[0] : undefined,
  });
};

/** For invited players only, sometimes with a guest, and sometimes right now. */
const playWithFriends: Act = async (me, { world, random, others, likelyStart }) => {
  const named = [
    ...others(me)
      .map(({ id }) => ({ memberId: id }))
      .slice(0, random.pick([1, 2])),
    ...(random.chance(0.5) ? [{ guest: { name: 'Jet' } }] : []),
  ];
  const quarter = START_STEP_MINUTES * MINUTE;
  const rightNow = new Date(Math.floor(+world.clock.now() / quarter) * quarter).toISOString();
  const start = random.chance(0.3) ? rightNow : likelyStart();
  await hostGame(me, start, { named, openToClub: false, rated: random.chance(0.5) });
};

/** Everybody else is outside the range of this game. */
const askToJoin: Act = async (me, { random, others, likelyStart }) => {
  const id = await hostGame(random.pick(others(me)), likelyStart(), { lowestLevel: 5 });
  await me.api.games.ask({ id });
};

const inviteToGame: Act = (me, { random, others }) => {
  const game = me.replies()['agenda.get'].games.find(({ actions }) => actions.includes('invite'));
  const { id: memberId } = game?.asking[0] ?? random.pick(others(me));
  return game && me.api.games.invite({ id: game.id, player: { memberId } });
};

const nameSubstitute: Act = (me, { random, others }) => {
  const match = me
    .replies()
    ['agenda.get'].matches.find(({ actions }) => actions.includes('dropOut'));
  const substitute = { memberId: random.pick(others(me)).id };
  return match && me.api.games.dropOut({ id: match.id, substitute });
};

/** Few times and scores, so that both sides often enter the same match. */
const addResult: Act = (me, { world, club, random, others }) => {
  const [one = '', partner = '', other = ''] = others(me).map(({ id }) => id);
  const began = toClubIso(club.zone, +world.clock.now() - random.pick([1, 3]) * HOUR);
  return me.api.results.add({
    reportId: randomUUID(),
    sport: 'tennis',
    date: began.slice(0, 10),
    time: began.slice(11, 16),
    teams: random.chance(0.7) ? { a: [me.id], b: [one] } : { a: [me.id, partner], b: [one, other] },
    score: someScore(random),
  });
};

/** With one date, so that the list of groups shows all that it takes of a member's time. */
const startGroup: Act = (me, { random, others, likelyStart }) => {
  const [start, mates] = [likelyStart(), others(me)];
  const [firstDate, time] = [start.slice(0, 10), start.slice(11, 16)];
  const regulars = [me, ...mates.slice(1, random.between(3, 5))];
  const plan = { firstDate, lastDate: firstDate, time, deadlineDays: 1 } as const;
  return formGroup(regulars, { ...plan, reserves: mates.slice(0, 1) });
};

const takeADayOff: Act = (me, { likelyStart }) => goOnHoliday(me, likelyStart().slice(0, 10));

const chooseRanking: Act = (me, { random }) =>
  me.api.safety.setOffRanking({ offRanking: random.chance(0.5) });

const inviteToDuo: Act = (me, { random, others }) =>
  me.api.duos.invite({ id: randomUUID(), sport: 'padel', memberId: random.pick(others(me)).id });

const chooseSports: Act = (me, { random }) => {
  const played = random.chance(0.6) ? SPORTS : [random.pick(SPORTS)];
  return me.api.members.saveProfile({
    name: me.name,
    sports: played.map((sport) => ({ sport, selfLevel: 3 })),
  });
};

const block: Act = (me, { random, others }) =>
  me.api.safety.block({ id: random.pick(others(me)).id });

/** A newcomer takes their place, so that there are always enough to play. */
const leaveClub: Act = async (me, { admin, phones, join }) => {
  await admin.api.members.setActive({ federationNo: me.federationNo, active: false });
  me.close();
  phones.splice(phones.indexOf(me), 1, await join(`${me.name}'s successor`));
};

const clubBooksCourt: Act = (_me, { club, courtIds, random, likelyStart }) => {
  const start = likelyStart();
  const end = new Date(Date.parse(start) + HOUR).toISOString();
  return addBooking(club, courtIds[random.pick(SPORTS)], start, end);
};

/** To just before or just after the next thing that anybody has planned, where the rules turn. */
const timePasses: Act = (_me, { world, phones, random, runUntil }) => {
  const now = +world.clock.now();
  const starts = phones
    .flatMap(plansOf)
    .flatMap(({ takes }) => (takes ? Date.parse(takes.start) : []));
  const next = Math.min(now + 30 * HOUR, ...starts.filter((start) => start > now));
  return runUntil(Math.max(next + random.pick([-90, -15, 100, 100]) * MINUTE, now + 10 * MINUTE));
};

export const ACTS: Record<string, [weight: number, act: Act]> = {
  challenge: [8, challenge],
  openGame: [6, openGame],
  playWithFriends: [3, playWithFriends],
  askToJoin: [1, askToJoin],
  inviteToGame: [3, inviteToGame],
  nameSubstitute: [3, nameSubstitute],
  addResult: [4, addResult],
  startGroup: [3, startGroup],
  takeADayOff: [1, takeADayOff],
  chooseRanking: [1, chooseRanking],
  inviteToDuo: [4, inviteToDuo],
  chooseSports: [2, chooseSports],
  block: [1, block],
  leaveClub: [1, leaveClub],
  clubBooksCourt: [1, clubBooksCourt],
  timePasses: [4, timePasses],
};

/**
 * How often an offered action is drawn, if not once. Most plans must come about before they can go
 * wrong.
 */
export const EAGERNESS: Record<string, number> = {
  'challenge.accept': 8,
  'game.join': 16,
  'game.wait': 6,
  'invite.accept': 6,
  'match.agreeMove': 8,
  'match.dropOut': 4,
  'match.proposeMove': 3,
  'match.report': 8,
};
