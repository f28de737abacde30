import type { ActingScope } from '../matches/life/events';
import { defineNotice, notify } from '../notifications/notices';
import type { GameRow } from './game';

const gameNotices = {
  invited: defineNotice('game.invited', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor, when }) => ['Speel je mee?', `${actor} nodigt je uit voor ${when}.`],
    en: ({ actor, when }) => ['Will you play?', `${actor} invites you for ${when}.`],
  }),
  changed: defineNotice('game.changed', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor, when }) => [
      'Potje gewijzigd',
      `${actor} heeft het potje gewijzigd. Speel je mee op ${when}?`,
    ],
    en: ({ actor, when }) => [
      'Game changed',
      `${actor} changed the game. Will you play on ${when}?`,
    ],
  }),
  asked: defineNotice('game.asked', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ actor, when }) => ['Mag er iemand bij?', `${actor} wil graag meedoen op ${when}.`],
    en: ({ actor, when }) => ['Room for one more?', `${actor} asks to join on ${when}.`],
  }),
  letIn: defineNotice('game.letIn', {
    kind: 'matches',
    nl: ({ actor, when }) => ['Je doet mee', `${actor} heeft je een plek gegeven op ${when}.`],
    en: ({ actor, when }) => ['You are in', `${actor} gave you a seat on ${when}.`],
  }),
  notLetIn: defineNotice('game.notLetIn', {
    kind: 'matches',
    nl: ({ when }) => ['Deze keer niet', `Er is geen plek voor je op ${when}.`],
    en: ({ when }) => ['Not this time', `There is no seat for you on ${when}.`],
  }),
  wanted: defineNotice('game.wanted', {
    kind: 'games',
    needsAnswer: true,
    nl: ({ when }) => ['Speler gezocht', `Een potje van jouw niveau op ${when} heeft nog plek.`],
    en: ({ when }) => ['Player wanted', `A game at your level on ${when} has a seat.`],
  }),
  full: defineNotice('game.full', {
    kind: 'matches',
    nl: ({ when }) => ['Jullie spelen', `Het potje van ${when} is compleet.`],
    en: ({ when }) => ['Game on', `The game on ${when} has all its players.`],
  }),
  seated: defineNotice('game.seated', {
    kind: 'matches',
    nl: ({ when }) => ['Je doet mee', `Er kwam een plek vrij op ${when}.`],
    en: ({ when }) => ['You are in', `A seat came free on ${when}.`],
  }),
  droppedOut: defineNotice('game.droppedOut', {
    kind: 'matches',
    nl: ({ actor, when }) => [
      'Invaller gezocht',
      `${actor} kan niet op ${when}. We zoeken een invaller.`,
    ],
    en: ({ actor, when }) => [
      'Looking for a substitute',
      `${actor} can't play on ${when}. We are asking others.`,
    ],
  }),
  substituteNeeded: defineNotice('game.substituteNeeded', {
    kind: 'matches',
    nl: ({ actor, when }) => [
      'Invaller nodig',
      `${actor} kan niet op ${when}. Vraag een invaller, of stel de plek open voor de club.`,
    ],
    en: ({ actor, when }) => [
      'You need a substitute',
      `${actor} can't play on ${when}. Name a substitute, or open the seat to the club.`,
    ],
  }),
  unseated: defineNotice('game.unseated', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Je plek is vrijgegeven', `Je speelt al ergens anders op ${when}.`],
    en: ({ when }) => ['Your seat was given up', `You are already playing elsewhere on ${when}.`],
  }),
  moved: defineNotice('game.moved', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => [
      'Potje verzet',
      `Het potje is nu op ${when}. Kun je dan? Ga opnieuw op de wachtlijst.`,
    ],
    en: ({ when }) => [
      'Game moved',
      `The game is now on ${when}. If that suits you, join the waiting list again.`,
    ],
  }),
  lapsed: defineNotice('game.lapsed', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Potje gaat niet door', `Er waren te weinig spelers voor ${when}.`],
    en: ({ when }) => ['Game is off', `There were too few players for ${when}.`],
  }),
  cancelled: defineNotice('game.cancelled', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Potje gaat niet door', `Het potje van ${when} is afgezegd.`],
    en: ({ when }) => ['Game is off', `The game on ${when} was called off.`],
  }),
  declined: defineNotice('game.declined', {
    kind: 'matches',
    nl: ({ actor, when }) => ['Uitnodiging afgeslagen', `${actor} speelt niet mee op ${when}.`],
    en: ({ actor, when }) => ['Invitation declined', `${actor} will not play on ${when}.`],
  }),
  left: defineNotice('game.left', {
    kind: 'matches',
    nl: ({ when }) => ['Er is een plek vrij', `Iemand speelt toch niet mee op ${when}.`],
    en: ({ when }) => ['A seat is free again', `Somebody will not play on ${when} after all.`],
  }),
  unanswered: defineNotice('game.unanswered', {
    kind: 'matches',
    nl: ({ when }) => ['Uitnodiging verlopen', `We houden geen plek meer voor je vast op ${when}.`],
    en: ({ when }) => ['Invitation expired', `A seat is no longer kept for you on ${when}.`],
  }),
  removed: defineNotice('game.removed', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Je speelt niet mee', `Je plek in het potje van ${when} is vervallen.`],
    en: ({ when }) => ['You are not playing', `Your seat in the game on ${when} has ended.`],
  }),
  hosting: defineNotice('game.hosting', {
    kind: 'matches',
    nl: ({ when }) => [
      'Jij organiseert nu',
      `De organisator van het potje van ${when} doet niet meer mee.`,
    ],
    en: ({ when }) => [
      'You are the organiser now',
      `The organiser of the game on ${when} has left it.`,
    ],
  }),
  waitEnded: defineNotice('game.waitEnded', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Wachtlijst gesloten', `Er kwam geen plek voor je vrij op ${when}.`],
    en: ({ when }) => ['Waiting list closed', `No seat came free for you on ${when}.`],
  }),
};

type Told = Pick<GameRow, 'id' | 'startsAt'> & Partial<Pick<GameRow, 'seriesKind' | 'dateId'>>;

/** The dates of groups and of club evenings have screens of their own. */
export const subjectOf = ({ id, seriesKind }: Told) => ({
  kind: seriesKind === 'group' ? 'date' : (seriesKind ?? 'game'),
  id,
});

/** A group's court needs no host, and those who wait for it have heard that they sit out. */
const NOT_FOR_A_GROUPS_COURT: (keyof typeof gameNotices)[] = ['hosting', 'waitEnded'];

/** A notice about a game opens the game, or with `matchId` the match that it became. */
export function tell(
  scope: ActingScope,
  game: Told,
  notice: keyof typeof gameNotices,
  to: string[],
  matchId?: string | null,
): void {
  if (game.dateId && NOT_FOR_A_GROUPS_COURT.includes(notice)) return;
  const subject = matchId ? { kind: 'match', id: matchId } : subjectOf(game);
  notify(scope, gameNotices[notice], { to, start: game.startsAt, subject });
}
