import type { en } from './en';

export const nl: typeof en = {
  empty: 'Nog geen bevestigde wedstrijden',
  emptyHint: 'Hier komen de uitslagen van de club. Speel jij de eerste?',
  up_one: '{{name}} is nu {{tier}}',
  up_other: '{{name}} zijn nu {{tier}}',
  down_one: '{{name}} zakt naar {{tier}}',
  down_other: '{{name}} zakken naar {{tier}}',
  giveKudos: 'Geef een schouderklopje',
  kudos_one: '1 schouderklopje',
  kudos_other: '{{count}} schouderklopjes',
  recent: 'Laatste wedstrijden',
  headToHead: 'Onderling',
  neverMet: 'Jullie speelden nog niet tegen elkaar',
  lead: '{{sport}}: je staat {{won}}–{{lost}} voor',
  trail: '{{sport}}: je staat {{won}}–{{lost}} achter',
  level: '{{sport}}: het staat {{won}}–{{lost}}',
  drawn_one: '1 keer gelijk',
  drawn_other: '{{count}} keer gelijk',
  refusals: { kudos_own_match: 'Je kunt je eigen wedstrijd geen schouderklopje geven' },
};
