import type { en } from './en';

export const nl: typeof en = {
  title: 'Overzicht',
  registered: 'Leden geregistreerd',
  ofListed: 'van de {{listed}} op de lijst ({{percent}}%)',
  matches: 'Wedstrijden per week',
  thisWeek: 'gespeeld of gepland deze week',
  hours: 'Drukke uren',
  weeks: 'Laatste {{weeks}} weken',
  busiest: 'De meeste wedstrijden beginnen op {{hours}}.',
  noMatches: 'Zodra leden wedstrijden afspreken, zie je hier wanneer ze spelen.',
};
