import type { en } from './en';

export const nl: typeof en = {
  registered: 'Leden aangemeld',
  ofListed: 'van de {{listed}} op de lijst ({{percent}}%)',
  matches: 'Wedstrijden per week',
  thisWeek: 'gespeeld of gepland deze week',
  hours: 'Drukke uren',
  weeks: 'Laatste {{weeks}} weken',
  busiest: 'Drukste begintijden: {{hours}}.',
  noMatches: 'Zodra leden wedstrijden afspreken, zie je hier wanneer ze spelen.',
};
