import type { en } from './en';

export const nl: typeof en = {
  title: 'Partnerbord',
  place: 'Zoek een partner',
  post: 'Plaatsen',
  yours: 'Jouw oproep',
  looking: 'Op zoek naar een partner',
  empty: 'Niemand anders zoekt een partner',
  emptyHint: 'Clubgenoten kunnen op jouw oproep reageren of je uitnodigen.',
  haveDuo: 'Je hebt al een duo in deze sport.',
  days: 'Liefst op',
  level: 'Niveau',
  body: 'Wie zoek je?',
  fitsLevel: 'Jouw niveau',
  fitsTimes: 'Past bij je tijden',
  reply: 'Reageren',
  close: 'Oproep sluiten',
  closeTitle: 'Je oproep van het bord halen?',
  refusals: { sport_not_played: 'Zet deze sport eerst in je profiel' },
};
