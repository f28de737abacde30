import type { Game } from '@clubmatch/contract/games';
import { spanOf } from '@clubmatch/domain/moments';
import type { Fact } from '../../platform/pages/layout';
import type { AnswerPage, Choice } from '../notifications/mail/answer-page';
import { courtOf, wayOutOf } from '../results/answer-page';

const WORDS = {
  nl: {
    players: 'Wie er spelen',
    invitees: 'Uitgenodigd',
    counts: 'Telt mee',
    forFun: 'Nee, voor de lol',
    letIn: (name: string) => `Laat ${name} meedoen`,
    turnDown: (name: string) => `${name} deze keer niet`,
    asking: 'Je hebt gevraagd of je mee mag doen.',
    note: 'Bericht',
    join: 'Ik doe mee',
    wait: 'Zet me op de wachtlijst',
    decline: 'Ik kan niet',
    leave: 'Ik kan toch niet',
    askLeave: 'Je plek afstaan? Die gaat dan naar iemand anders.',
    in: 'Je doet mee.',
    waiting: (place: number) => `Je bent nummer ${place} op de wachtlijst.`,
    invited: 'Er is een plek voor je.',
    free: (seats: number) =>
      seats === 1 ? 'Er is nog één plek.' : `Er zijn nog ${seats} plekken.`,
    out: 'Je doet niet mee.',
    full: 'Dit potje is nu vol.',
    off: 'Dit potje gaat niet door.',
  },
  en: {
    players: 'Who is playing',
    invitees: 'Invited',
    counts: 'Rated',
    forFun: 'No, just for fun',
    letIn: (name: string) => `Let ${name} join`,
    turnDown: (name: string) => `Turn ${name} down`,
    asking: 'You have asked to join.',
    note: 'Note',
    join: "I'm in",
    wait: 'Put me on the waiting list',
    decline: "I can't make it",
    leave: "I can't make it after all",
    askLeave: 'Give up your seat? It then goes to somebody else.',
    in: 'You are in.',
    waiting: (place: number) => `You are number ${place} on the waiting list.`,
    invited: 'A seat is kept for you.',
    free: (seats: number) => (seats === 1 ? 'One seat is left.' : `${seats} seats are left.`),
    out: 'You are not playing.',
    full: 'This game is full now.',
    off: 'This game is off.',
  },
};

const isOff = ({ status }: Game) => status === 'lapsed' || status === 'cancelled';

function stateOf(game: Game, words: (typeof WORDS)['en']): string {
  if (isOff(game)) return words.off;
  if (game.mine === 'waiting') return words.waiting(game.waitingPlace ?? 1);
  if (game.mine) return words[game.mine];
  return game.freeSeats === 0 ? words.full : words.free(game.freeSeats);
}

export const gamePage: AnswerPage = async (reader, id) => {
  const { api, language, say } = reader;
  const words = WORDS[language];
  const game = await api.games.get({ id });
  const { players, invited, note, matchId, mine } = game;
  const facts: Fact[] = [say.when(game)];
  if (players.length > 0) facts.push([words.players, say.names(players)]);
  if (invited.length > 0) facts.push([words.invitees, say.names(invited)]);
  if (!game.rated) facts.push([words.counts, words.forFun]);
  if (note) facts.push([words.note, note]);

  const leave = () => api.games.leave({ id });
  const leaving = { label: words.leave, look: 'secondary', ask: words.askLeave } as const;
  const offered: Choice[] = [
    { key: 'join', label: words.join, act: () => api.games.join({ id }) },
    { key: 'wait', label: words.wait, act: () => api.games.join({ id, orWait: true }) },
    { key: 'decline', label: words.decline, look: 'secondary', done: words.out, act: leave },
    { key: 'leave', ...leaving, done: words.out, act: leave },
  ];
  const choices = offered.filter(({ key }) => game.actions.some((action) => action === key));
  const asking = game.actions.includes('invite') ? game.asking : [];
  for (const person of asking) {
    const [memberId, name] = [person.id, say.names([person])];
    choices.unshift(
      {
        key: `letIn ${memberId}`,
        label: words.letIn(name),
        act: () => api.games.invite({ id, player: { memberId } }),
      },
      {
        key: `turnDown ${memberId}`,
        label: words.turnDown(name),
        look: 'secondary',
        act: () => api.games.remove({ id, memberId }),
      },
    );
  }
  if (matchId) {
    const match = await api.matches.get({ id: matchId });
    facts.push(...courtOf(reader, match));
    choices.push(...wayOutOf(reader, match));
  }

  return {
    title: say.game(game),
    state: stateOf(game, words),
    isOff: isOff(game) || (!mine && game.freeSeats === 0),
    facts,
    choices,
    awaitsAnswer: game.actions.includes('join') || asking.length > 0,
    people: [...players, ...invited],
    until: spanOf(game).end,
    matchId,
  };
};
