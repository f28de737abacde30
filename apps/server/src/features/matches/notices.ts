import { momentNotice } from '../notifications/deeds';

export const matchNotices = {
  off: momentNotice(
    'matches',
    ['Wedstrijd gaat niet door', 'Je wedstrijd van {when} is afgezegd.'],
    ['Match is off', 'Your match on {when} was called off.'],
  ),
  moveProposed: momentNotice(
    'matches',
    ['Wedstrijd verzetten?', 'Voorstel: speel op {when}.'],
    ['Move the match?', 'The suggestion is to play on {when}.'],
  ),
  moved: momentNotice(
    'matches',
    ['Wedstrijd verzet', 'Jullie spelen nu op {when}.'],
    ['Match moved', 'You now play on {when}.'],
  ),
  notMoved: momentNotice(
    'matches',
    ['Wedstrijd niet verzet', 'Het blijft {when}.'],
    ['Match not moved', 'It stays on {when}.'],
  ),
};
