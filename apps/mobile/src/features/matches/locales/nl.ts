import type { en } from './en';

export const nl: typeof en = {
  title: 'Wedstrijd',
  against: 'Jij tegen {{names}}',
  book: 'Boek bij de club',
  bookedCourt: 'Onze geboekte baan',
  noCourt: 'Nog geen',
  held: '{{court}} was vrij toen we keken. Boek de baan bij de club, dan weet je het zeker.',
  cancel: 'Wedstrijd afzeggen',
  cantMakeIt: 'Ik red het niet',
  notPlayed: 'Niet gespeeld',
  offTitle: 'Gaat deze wedstrijd niet door?',
  offMessage: 'De andere spelers krijgen bericht.',
  status: {
    scheduled: 'Gepland',
    cancelled: 'Afgezegd',
    not_played: 'Niet gespeeld',
    awaiting_confirmation: 'Wacht op bevestiging',
    confirmed: 'Bevestigd',
    disputed: 'Betwist',
    void: 'Ongeldig',
  },
  refusals: {
    player_busy: 'Een van jullie speelt dan al. Kies een ander moment.',
    match_closed: 'Deze wedstrijd staat niet meer gepland',
    too_late_to_cancel: 'Afzeggen kan niet meer. Kies “Ik red het niet”.',
  },
};
