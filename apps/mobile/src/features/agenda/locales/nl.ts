import type { en } from './en';

export const nl: typeof en = {
  title: 'Agenda',
  incoming: 'Wacht op jouw antwoord',
  coming: 'Binnenkort',
  outgoing: 'Wacht op anderen',
  played: 'Nog geen uitslag',
  calledOff: 'Afgezegd',
  emptyTitle: 'Niets gepland',
  emptyMessage: 'Daag een clubgenoot uit die kan wanneer jij kunt.',
  refusals: {},
};
