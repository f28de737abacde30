import type { en } from './en';

export const nl: typeof en = {
  day: 'Dag',
  forFun: 'Voor de lol',
  forFunHint: 'De uitslag telt niet mee voor ranglijst of niveau.',
  noStarts: 'Op deze dag kun je niet meer beginnen',
  timeUnfit:
    '{{time}} kan niet: de banen zijn een deel van die tijd dicht, of iemand speelt dan al. Kies een andere begintijd.',
  ownBooking: {
    question: '{{court}} is bij de club gereserveerd voor deze tijd. Is dat jullie reservering?',
    yes: 'Ja, van ons',
    no: 'Niet van ons',
  },
  earlier: {
    title: 'Je eerste poging is toch aangekomen',
    game: 'Het potje staat open zoals je het eerst verstuurde, zonder je wijzigingen. Je kunt het bekijken en daar afzeggen.',
    challenge:
      'De uitdaging is verstuurd zoals je die eerst invulde, zonder je wijzigingen. Je kunt haar bekijken en daar intrekken.',
    show: 'Bekijken',
    stay: 'Hier blijven',
  },
};
