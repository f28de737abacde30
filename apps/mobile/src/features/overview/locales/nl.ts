import type { en } from './en';

export const nl: typeof en = {
  registered: 'Leden aangemeld',
  ofListed: 'van de {{listed}} op de lijst ({{percent}}%)',
  matches: 'Wedstrijden per week',
  thisWeek: 'gespeeld of gepland deze week',
  play: 'Wie er speelden',
  players_one: 'lid speelde',
  players_other: 'verschillende leden speelden',
  evenings_one: 'clubavond gehouden',
  evenings_other: 'clubavonden gehouden',
  groups_one: 'vaste groep speelde',
  groups_other: 'vaste groepen speelden',
  hours: 'Drukke uren',
  weeks: 'Laatste {{weeks}} weken',
  busiest: 'Drukste begintijden: {{hours}}.',
  noMatches: 'Zodra leden wedstrijden afspreken, zie je hier wanneer ze spelen.',
};
