import { defineNotice } from '../notifications/notices';

export const matchNotices = {
  off: defineNotice('match.off', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Wedstrijd gaat niet door', `Je wedstrijd van ${when} is afgezegd.`],
    en: ({ when }) => ['Match is off', `Your match on ${when} was called off.`],
  }),
  moveProposed: defineNotice('match.moveProposed', {
    kind: 'matches',
    needsAnswer: true,
    nl: ({ when }) => ['Wedstrijd verzetten?', `Voorstel: speel op ${when}.`],
    en: ({ when }) => ['Move the match?', `The suggestion is to play on ${when}.`],
  }),
  moved: defineNotice('match.moved', {
    kind: 'matches',
    nl: ({ when }) => ['Wedstrijd verzet', `Jullie spelen nu op ${when}.`],
    en: ({ when }) => ['Match moved', `You now play on ${when}.`],
  }),
  notMoved: defineNotice('match.notMoved', {
    kind: 'matches',
    nl: ({ when }) => ['Wedstrijd niet verzet', `Het blijft ${when}.`],
    en: ({ when }) => ['Match not moved', `It stays on ${when}.`],
  }),
};
