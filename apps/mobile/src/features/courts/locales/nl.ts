import type { en } from './en';

export const nl: typeof en = {
  free_one: '{{count}} baan vrij',
  free_other: '{{count}} banen vrij',
  noneFree: 'Geen baan vrij',
  unknown: 'Baanstatus onbekend',
  notReserved: 'Nog niet gereserveerd',
  booked: '{{court}} geboekt',
  refusals: {
    court_name_taken: 'Er is al een baan met deze naam',
    too_many_courts: 'Een club kan maximaal {{limit}} banen hebben',
    closes_before_opening: 'Kies een sluitingstijd na de openingstijd',
    booking_ends_before_start: 'Kies een eindtijd na de begintijd',
    court_booked_by_others: 'Andere spelers hebben die baan al voor deze tijd opgegeven',
  },
};
