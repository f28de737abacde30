import type { en } from './en';

export const nl: typeof en = {
  title: 'Clubgenoten',
  find: 'Zoek een clubgenoot',
  favourite: 'Favoriet',
  play: 'Spelen',
  playWith: 'Spelen met {{name}}',
  challengeSingles: 'Uitdagen voor een enkel',
  newDoubles: 'Een dubbel plannen',
  challengeDuo: 'Hun duo uitdagen',
  formDuo: 'Een vast duo vormen',
  search: 'Zoek op naam',
  nobodyNamed: 'Geen clubgenoot met die naam.',
  nobodyYet: 'Er zijn nog geen andere clubgenoten om uit te kiezen.',
  guest: 'Gast',
  addGuest: 'Gast toevoegen',
  guestHint: 'Iemand zonder account',
  guestName: 'Naam van de gast',
  guestLevel: 'Welk niveau ongeveer?',
  guestUnrated: 'Een wedstrijd met een gast telt niet mee voor de ranglijst.',
  backToClubmates: 'Toch een clubgenoot kiezen',
};
