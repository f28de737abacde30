/** A group's date, and an invitation to a group, as a mail's link shows them. */
import type { GroupAnswer } from '@clubmatch/domain/groups';
import { spanOf } from '@clubmatch/domain/moments';
import type { Fact } from '../../platform/pages/layout';
import type { AnswerPage, Choice } from '../notifications/mail/answer-page';

const WORDS = {
  nl: {
    in: 'Ik doe mee',
    out: 'Ik kan niet',
    askOut: 'Je plek afstaan? Die gaat dan naar iemand anders.',
    playShort: 'We spelen ook zonder invaller',
    cancelCourt: 'Voor iedereen afzeggen',
    askCancel: 'Voor iedereen op deze baan afzeggen?',
    whoIsIn: 'Doen mee',
    whoPlays: 'Spelen',
    court: 'Baan',
    deadline: 'Indeling',
    off: 'Deze keer gaat het niet door.',
    short:
      'We zoeken nog een invaller. Zonder invaller gaat het niet door, tenzij jullie toch spelen.',
    playsShort: 'Jullie spelen, ook zonder invaller.',
    answers: {
      unanswered: 'Je hebt nog niet geantwoord.',
      in: 'Je doet mee.',
      out: 'Je doet niet mee.',
      away: 'Je bent dan afwezig.',
      elsewhere: 'Je speelt dan ergens anders.',
      playing: 'Je speelt.',
      sittingOut: 'Je slaat deze keer over, tenzij er iemand uitvalt.',
    } satisfies Record<GroupAnswer, string>,
    rhythm: 'Wanneer',
    every: (weeks: number) => (weeks === 1 ? 'Elke week op' : 'Om de week op'),
    next: 'Eerstvolgende keer',
    members: 'Met',
    joinIn: 'Ik doe mee, tenzij ik afzeg',
    joinAsk: 'Ik doe mee, maar vraag het me elke keer',
    joinReserve: 'Ik word reserve',
    decline: 'Nee, bedankt',
    declined: 'Je hebt de uitnodiging afgeslagen.',
    joined: 'Je zit in deze groep.',
  },
  en: {
    in: "I'm in",
    out: "I can't make it",
    askOut: 'Give up your place? It then goes to somebody else.',
    playShort: 'We play even without a substitute',
    cancelCourt: 'Call it off for everybody',
    askCancel: 'Call it off for everybody on this court?',
    whoIsIn: 'In',
    whoPlays: 'Playing',
    court: 'Court',
    deadline: 'Places are given',
    off: 'It is off this time.',
    short: 'We are still looking for a substitute. Without one it is off, unless you play anyway.',
    playsShort: 'You are playing, even without a substitute.',
    answers: {
      unanswered: 'You have not answered yet.',
      in: 'You are in.',
      out: 'You are out.',
      away: 'You are away then.',
      elsewhere: 'You play elsewhere then.',
      playing: 'You are playing.',
      sittingOut: 'You sit out this time, unless somebody drops out.',
    },
    rhythm: 'When',
    every: (weeks: number) => (weeks === 1 ? 'Every week on' : 'Every other week on'),
    next: 'Next time',
    members: 'With',
    joinIn: "Join: I'm in unless I say so",
    joinAsk: 'Join, but ask me each time',
    joinReserve: 'Join as a reserve',
    decline: 'No, thanks',
    declined: 'You declined the invitation.',
    joined: 'You are in this group.',
  },
};

export const groupDatePage: AnswerPage = async ({ api, memberId, language, say }, id) => {
  const words = WORDS[language];
  const date = await api.groups.date({ id });
  const { mine, status, actions } = date;
  const court = date.courts.find(
    ({ teams, off }) => !off && [...teams.a, ...teams.b].some((player) => player.id === memberId),
  );
  const coming = date.answers.filter(({ answer }) => answer === 'in' || answer === 'playing');
  const facts: Fact[] = [say.when(date)];
  if (coming.length > 0 && status !== 'off')
    facts.push([status === 'open' ? words.whoIsIn : words.whoPlays, say.names(coming)]);
  if (court?.name) facts.push([words.court, court.name]);
  if (status === 'open') facts.push([words.deadline, say.moment(date.deadline)]);

  const answer = (key: 'in' | 'out') => ({
    key,
    label: words[key],
    act: () => api.groups.answer({ id, answer: key }),
  });
  const settle = (key: 'playShort' | 'cancelCourt') => ({
    key,
    label: words[key],
    act: () => api.groups.settleShort({ id, play: key === 'playShort' }),
  });
  const offered: Choice[] = [
    answer('in'),
    settle('playShort'),
    { ...settle('cancelCourt'), look: 'secondary', ask: words.askCancel },
    { ...answer('out'), look: 'secondary', ask: court && words.askOut },
  ];
  const shortage = court?.freeSeats ? words[court.playsShort ? 'playsShort' : 'short'] : undefined;

  return {
    title: date.group.name,
    state: status === 'off' ? words.off : (shortage ?? words.answers[mine ?? 'out']),
    isOff: status === 'off',
    facts,
    choices: offered.filter(({ key }) => actions.some((action) => action === key)),
    awaitsAnswer: (status === 'open' && mine === 'unanswered') || actions.includes('playShort'),
    // A block between two members takes the group from neither of them.
    people: [],
    until: spanOf(date).end,
    matchId: court?.matchId,
  };
};

/** 1 January 2024 was a Monday. */
const weekdayName = (language: string, weekday: number) =>
  new Date(Date.UTC(2024, 0, 1 + weekday)).toLocaleDateString(language, {
    weekday: 'long',
    timeZone: 'UTC',
  });

export const groupPage: AnswerPage = async ({ api, memberId, language, say }, id) => {
  const words = WORDS[language];
  const group = await api.groups.get({ id });
  const isInvited = group.actions.includes('join');
  const join = (key: 'joinIn' | 'joinAsk' | 'joinReserve'): Choice => ({
    key,
    label: words[key],
    look: key === 'joinAsk' ? 'secondary' : undefined,
    act: () => api.groups.join({ id, inByDefault: key === 'joinIn' }),
  });
  const joining =
    group.mine?.role === 'reserve' ? [join('joinReserve')] : [join('joinIn'), join('joinAsk')];
  const decline: Choice = {
    key: 'decline',
    label: words.decline,
    look: 'plain',
    done: words.declined,
    act: () => api.groups.remove({ id, memberId }),
  };
  const rhythm = `${words.every(group.everyWeeks)} ${weekdayName(language, group.weekday)}, ${group.time}`;
  const facts: Fact[] = [[words.rhythm, rhythm]];
  const next = group.dates.find(({ status }) => status !== 'off');
  if (next) facts.push([words.next, say.span(next)]);
  const others = group.members.filter((one) => one.state === 'joined' && one.id !== memberId);
  if (others.length > 0) facts.push([words.members, say.names(others)]);

  return {
    title: `${group.name} · ${say.game(group)}`,
    state: group.mine?.state === 'joined' ? words.joined : undefined,
    facts,
    choices: isInvited ? [...joining, decline] : [],
    awaitsAnswer: isInvited,
    people: [],
    until: Date.parse(group.dates.at(-1)?.start ?? '') || Infinity,
  };
};
