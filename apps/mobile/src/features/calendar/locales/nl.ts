import type { en } from './en';

export const nl: typeof en = {
  title: 'Wedstrijden in je agenda',
  intro:
    'Met een privélink toont je eigen agenda-app je wedstrijden, met elke wijziging. Sommige apps lopen tot een dag achter.',
  make: 'Maak mijn link',
  ready: 'Je link staat klaar',
  open: 'Apple Agenda of Outlook',
  google: 'Google Agenda',
  copy: 'Link kopiëren',
  private:
    'Houd hem voor jezelf: wie deze link heeft, ziet wanneer je speelt. Je ziet hem alleen nu.',
  since: 'Je link staat aan sinds {{date}}',
  shownOnce: 'Kwijt, of per ongeluk gedeeld? Maak een nieuwe.',
  replace: 'Nieuwe link maken',
  stop: 'Link uitzetten',
  endTitle: 'Je huidige link stoppen?',
  endMessage: 'Agenda’s die hem gebruiken, krijgen je wedstrijden niet meer.',
  notOpened: 'Geen app kon de link openen. Kopieer hem naar je agenda.',
  add: 'In je eigen agenda zetten',
  one: 'Alleen deze wedstrijd',
  oneHint: 'Een kopie, zonder latere wijzigingen',
  all: 'Al mijn wedstrijden',
  allHint: 'Gaat mee als een wedstrijd verschuift of vervalt',
  notAdded: 'Je agenda kon niet worden geopend. Kijk of Clubmatch die mag gebruiken.',
};
