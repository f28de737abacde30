import type { en } from './en';

export const nl: typeof en = {
  title: 'Wie kan er?',
  myTimes: 'Mijn tijden',
  period: 'Periode',
  days_one: 'Vandaag',
  days_other: 'Komende {{count}} dagen',
  total_one: '{{count}} clubgenoot kan wanneer jij kunt',
  total_other: '{{count}} clubgenoten kunnen wanneer jij kunt',
  sameLevel: 'Zelfde niveau',
  level: 'Niveau {{difference}}',
  new: 'nieuw',
  more_one: '+ nog {{count}} moment',
  more_other: '+ nog {{count}} momenten',
  empty: 'Geen overlap. Verruim je beschikbaarheid.',
  doublesOnly: 'Padel speel je met vier, en zoeken werkt alleen voor enkelspel.',
  refusals: {},
};
