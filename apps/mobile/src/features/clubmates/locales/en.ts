export const en = {
  search: 'Search by name',
  nobodyNamed: 'No clubmate by that name.',
  nobodyYet: 'No other clubmates to choose from yet.',
  guest: 'Guest',
  addGuest: 'Add a guest',
  guestHint: 'Somebody without an account',
  guestName: "Guest's name",
  guestLevel: 'Roughly what level?',
  guestUnrated: 'A match with a guest does not count for the ranking.',
  backToClubmates: 'Choose a clubmate instead',
};
