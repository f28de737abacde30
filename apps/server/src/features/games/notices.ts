import { defineNotice } from '../notifications/notices';

export const gameNotices = {
  invited: defineNotice('game.invited', {
    kind: 'challenges',
    needsAnswer: true,
    nl: ({ when }) => ['Speel je mee?', `Er is een plek voor je op ${when}.`],
    en: ({ when }) => ['Will you play?', `A seat is kept for you on ${when}.`],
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
    nl: ({ when }) => ['Invaller gezocht', `Iemand kan niet op ${when}. We zoeken een invaller.`],
    en: ({ when }) => [
      'Looking for a substitute',
      `Somebody can't play on ${when}. We are asking others.`,
    ],
  }),
  replaced: defineNotice('game.replaced', {
    kind: 'matches',
    nl: ({ when }) => ['Invaller gevonden', `Iemand neemt je plek op ${when} over.`],
    en: ({ when }) => ['Substitute found', `Somebody takes your seat on ${when}.`],
  }),
  unseated: defineNotice('game.unseated', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Je plek is vrijgegeven', `Je hebt al een wedstrijd op ${when}.`],
    en: ({ when }) => ['Your seat was given up', `You have another match on ${when}.`],
  }),
  moved: defineNotice('game.moved', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => [
      'Potje verplaatst',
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
};
