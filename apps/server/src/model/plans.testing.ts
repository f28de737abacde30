/**
 * A member's plans as their replies show them, with the way to take each action that is offered.
 * A new action does not pass the type check until it has its line here.
 */
import { randomUUID } from 'node:crypto';
import type { Challenge } from '@clubmatch/contract/challenges';
import type { Duo, DuoInvite } from '@clubmatch/contract/duos';
import type { Game } from '@clubmatch/contract/games';
import type { GroupDate, GroupSummary } from '@clubmatch/contract/groups';
import type { Match } from '@clubmatch/contract/matches';
import type { Report, Result } from '@clubmatch/contract/results';
import { teamsOfSides } from '@clubmatch/domain/teams';
import { score } from '../features/results/testing';
import type { Api } from '../testing/scenario';
import type { SeededRandom } from '../testing/seeded-random';
import type { Phone } from './phone.testing';

/** What an action may need for its input. */
export interface Choices {
  random: SeededRandom;
  courtIds: Partial<Record<string, string>>;
  freeStart: (people: { id: string }[]) => string;
}

type Take = (api: Api, choices: Choices) => Promise<unknown>;

export interface Plan {
  kind: string;
  id: string;
  /** The actions that the reply offers, by name. */
  offers: [action: string, take: Take][];
  /** The time for which it occupies the member. */
  takes?: { start: string; minutes: number };
  /** Set if the member must hear when it goes: by a notice about it, or by one of these types. */
  endsWith?: string[];
  /** Until then only, since a plan that has taken place leaves the Agenda without a word. */
  until?: string;
  /** The route that shows it on a screen of its own. */
  screen?: string;
}

const offering = <Action extends string>(actions: Action[], ways: Record<Action, Take>) =>
  actions.map((action): [string, Take] => [action, ways[action]]);

export const someScore = (random: SeededRandom) =>
  random.pick([score('6-4 6-3'), score('4-6 3-6'), score('5-5', { ending: 'timed' })]);

function challengePlan(me: Phone, challenge: Challenge): Plan {
  const { id, actions, theirMoments, opponents, sport } = challenge;
  const partners = me.replies()['duos.mine'].duos.filter((duo) => duo.sport === sport);
  const players = [me, ...opponents, ...partners.map(({ partner }) => partner)];
  return {
    kind: 'challenge',
    id,
    screen: 'challenges.get',
    endsWith: ['challenge.accepted'],
    offers: offering(actions, {
      accept: (api, { random }) =>
        api.challenges.accept({ id, start: random.pick(theirMoments).start }),
      counter: (api, { freeStart }) =>
        api.challenges.counter({ id, moments: [{ start: freeStart(players), minutes: 90 }] }),
      decline: (api) => api.challenges.decline({ id }),
      withdraw: (api) => api.challenges.withdraw({ id }),
    }),
  };
}

function matchPlan(me: Phone, match: Match): Plan {
  const { id, actions, sides, sport } = match;
  const players = [...sides.a, ...sides.b];
  const others = players.filter((player) => player.id !== me.id);
  const start = match.proposal?.start ?? '';
  const plays = match.status === 'scheduled' && !match.droppedOut.includes(me.id);
  return {
    kind: 'match',
    id,
    screen: 'matches.get',
    ...(plays && { takes: match, endsWith: [], until: match.start }),
    offers: offering(actions, {
      cancel: (api) => api.matches.cancel({ id }),
      callOff: (api) => api.matches.callOff({ id }),
      dropOut: (api) => api.games.dropOut({ id }),
      proposeMove: (api, { freeStart }) => api.matches.proposeMove({ id, start: freeStart([me]) }),
      agreeMove: (api) => api.matches.answerMove({ id, start, agree: true }),
      dropMove: (api) => api.matches.answerMove({ id, start, agree: false }),
      choosePartner: (api, { random }) =>
        api.matches.choosePartner({ id, partnerId: random.pick(others).id }),
      recordCourt: (api, { courtIds }) =>
        api.matches.recordCourt({ id, courtId: courtIds[sport] ?? null }),
      report: (api, { random }) =>
        api.results.report({
          id,
          reportId: randomUUID(),
          score: someScore(random),
          teams: teamsOfSides(sides),
        }),
      repeat: (api) => api.games.repeat({ matchId: id, id: randomUUID() }),
      offerNewTime: (api, { freeStart }) =>
        api.games.repeat({ matchId: id, id: randomUUID(), start: freeStart(players) }),
    }),
  };
}

function gamePlan(game: Game, playsShort: boolean): Plan {
  const { id, actions, mine, players, invited, removable } = game;
  return {
    kind: 'game',
    id,
    screen: 'games.get',
    // A group's court that goes ahead with an empty seat stays in the Agenda as its date.
    ...(mine && !playsShort && { endsWith: ['game.full', 'group.playsShort'] }),
    ...(mine === 'in' && { takes: game }),
    offers: offering(actions, {
      join: (api) => api.games.join({ id }),
      wait: (api) => api.games.join({ id, orWait: true }),
      decline: (api) => api.games.leave({ id }),
      leave: (api) => api.games.leave({ id }),
      ask: (api) => api.games.ask({ id }),
      invite: (api) => api.games.invite({ id, player: { guest: { name: 'Wim' } } }),
      remove: (api, { random }) => api.games.remove({ id, memberId: random.pick(removable) }),
      openUp: (api) => api.games.openUp({ id }),
      edit: (api, { freeStart }) =>
        api.games.edit({ id, start: freeStart([...players, ...invited]) }),
      cancel: (api) => api.games.cancel({ id }),
    }),
  };
}

const groupPlan = (me: Phone, { id, actions }: GroupSummary): Plan => ({
  kind: 'group',
  id,
  screen: 'groups.get',
  offers: offering(actions, {
    join: (api, { random }) => api.groups.join({ id, inByDefault: random.chance(0.8) }),
    ask: (api) => api.groups.join({ id, inByDefault: true }),
    leave: (api) => api.groups.remove({ id, memberId: me.id }),
    organise: (api, { random }) =>
      api.groups.setState({ id, state: random.pick(['running', 'running', 'paused']) }),
  }),
});

function datePlan(date: GroupDate): Plan {
  const { id, actions, mine } = date;
  const endsWith = ['game.full', 'series.paused', 'series.ended'];
  return {
    kind: 'date',
    id,
    screen: 'groups.date',
    ...(mine === 'in' && { takes: date, endsWith, until: date.start }),
    offers: offering(actions, {
      in: (api) => api.groups.answer({ id, answer: 'in' }),
      out: (api) => api.groups.answer({ id, answer: 'out' }),
      playShort: (api) => api.groups.settleShort({ id, play: true }),
      cancelCourt: (api) => api.groups.settleShort({ id, play: false }),
      skip: (api) => api.groups.setSkipped({ id, skipped: true }),
      restore: (api) => api.groups.setSkipped({ id, skipped: false }),
      move(api, { freeStart }) {
        const start = freeStart([]);
        return api.groups.move({ id, date: start.slice(0, 10), time: start.slice(11, 16) });
      },
    }),
  };
}

const invitePlan = ({ id, actions }: DuoInvite): Plan => ({
  kind: 'invite',
  id,
  endsWith: [],
  offers: offering(actions, {
    accept: (api) => api.duos.accept({ id }),
    decline: (api) => api.duos.decline({ id }),
    withdraw: (api) => api.duos.withdraw({ id }),
  }),
});

const duoPlan = ({ id }: Duo): Plan => ({
  kind: 'duo',
  id,
  endsWith: ['duo.dissolved'],
  offers: [['dissolve', (api) => api.duos.dissolve({ id })]],
});

const reportPlan = ({ match: { id } }: Result, { id: reportId, actions, teams }: Report): Plan => ({
  kind: 'score',
  id: reportId,
  offers: offering(actions, {
    confirm: (api) => api.results.confirm({ id, reportId }),
    withdraw: (api) => api.results.withdraw({ id, reportId }),
    agreeNotPlayed: (api) => api.results.withdraw({ id, reportId }),
    dispute: (api) => api.results.dispute({ id, reportId, reason: 'We won' }),
    correct: (api, { random }) =>
      api.results.report({ id, reportId: randomUUID(), score: someScore(random), teams }),
  }),
});

export function plansOf(me: Phone): Plan[] {
  const replies = me.replies();
  const agenda = replies['agenda.get'];
  const othersGames = replies['games.list'].items.filter(({ mine }) => !mine);
  const groups = replies['groups.list'].items;
  const dates = groups.flatMap(({ next }) => next ?? []);
  const playsShort = ({ id }: Game) =>
    dates.some(({ courts }) => courts.some((court) => court.gameId === id && court.playsShort));
  return [
    ...agenda.challenges.map((challenge) => challengePlan(me, challenge)),
    ...[...agenda.matches, ...agenda.calledOff].map((match) => matchPlan(me, match)),
    ...[...agenda.games, ...othersGames].map((game) => gamePlan(game, playsShort(game))),
    ...groups.map((group) => groupPlan(me, group)),
    ...dates.map(datePlan),
    ...agenda.duoInvites.map(invitePlan),
    ...replies['duos.mine'].duos.map(duoPlan),
    ...replies['results.open'].items.flatMap((result) =>
      [result.report, result.counterReport].flatMap((report) =>
        report ? reportPlan(result, report) : [],
      ),
    ),
  ];
}
