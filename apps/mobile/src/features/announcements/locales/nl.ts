import type { en } from './en';

export const nl: typeof en = {
  title: 'Mededelingen',
  fromClub: 'Van de club',
  empty: 'Er staat niets vastgezet',
  effect: 'Een mededeling staat bovenaan de Feed, en leden krijgen een melding of een mail.',
  new: 'Nieuwe mededeling',
  text: 'Bericht',
  audience: 'Voor wie',
  wholeClub: 'De hele club',
  until: 'Vastgezet tot en met',
  pinnedTo: 'Vastgezet tot en met {{date}}',
  post: 'Plaatsen en melden',
  posted: 'Geplaatst',
  remove: 'Weghalen',
  removeQuestion: 'Deze mededeling weghalen?',
  removeEffect:
    'Ze verdwijnt uit de Feed en uit elke inbox. Verstuurde meldingen en mails blijven.',
  refusals: {
    pin_date_invalid: 'Kies een datum van vandaag tot {{days}} dagen vooruit',
    too_many_pinned: 'Je kunt er hooguit {{limit}} tegelijk vastzetten. Haal er eerst een weg.',
  },
};
