import type { en } from './en';

export const nl: typeof en = {
  day: 'Dag',
  noStarts: 'Op deze dag kun je niet meer beginnen',
  earlier: {
    title: 'Je eerste poging is toch aangekomen',
    game: 'Het potje staat open zoals je het eerst verstuurde, zonder je wijzigingen. Je kunt het bekijken en daar afzeggen.',
    challenge:
      'De uitdaging is verstuurd zoals je die eerst invulde, zonder je wijzigingen. Je kunt haar bekijken en daar intrekken.',
    show: 'Bekijken',
    stay: 'Hier blijven',
  },
};
