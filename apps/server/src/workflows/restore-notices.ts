/** What members hear when the Undo of an import gives back what it took. */
import { defineNotice } from '../features/notifications/notices';
import { type Named, seriesName } from '../features/series/notices';

const WHY = {
  nl: 'Er zat een fout in de ledenlijst.',
  en: "There was a mistake in the club's member list.",
};

export const duoIsBack = defineNotice('duo.restored', {
  kind: 'duos',
  opens: () => '/profile',
  nl: () => ['Jullie zijn weer een duo', 'Het duo was opgeheven door een fout in de ledenlijst.'],
  en: () => ['You are a duo again', "A mistake in the club's member list had dissolved it."],
});

export const challengeIsBack = defineNotice('challenge.restored', {
  kind: 'challenges',
  nl: () => ['De uitdaging staat weer open', WHY.nl],
  en: () => ['The challenge is open again', WHY.en],
});

export const backInGroup = defineNotice<object, Named>('group.restored', {
  kind: 'matches',
  lookUp: seriesName,
  nl: ({ name }) => ['Je zit weer in de groep', `Je hoort weer bij ${name}. ${WHY.nl}`],
  en: ({ name }) => ['You are back in the group', `You are in ${name} again. ${WHY.en}`],
});

export const placeIsBack = {
  in: defineNotice('game.seatRestored', {
    kind: 'matches',
    nl: ({ when }) => ['Je hebt je plek terug', `Je doet weer mee op ${when}. ${WHY.nl}`],
    en: ({ when }) => ['You have your place back', `You play on ${when} after all. ${WHY.en}`],
  }),
  invited: defineNotice('game.invitationRestored', {
    kind: 'challenges',
    nl: ({ when }) => ['Speel je mee?', `Er is weer een plek voor je op ${when}. ${WHY.nl}`],
    en: ({ when }) => ['Will you play?', `A seat is kept for you again on ${when}. ${WHY.en}`],
  }),
  waiting: defineNotice('game.waitRestored', {
    kind: 'matches',
    nl: ({ when }) => ['Je staat op de wachtlijst', `Je wacht op een plek op ${when}. ${WHY.nl}`],
    en: ({ when }) => ['You are on the waiting list', `You wait for a place on ${when}. ${WHY.en}`],
  }),
};
