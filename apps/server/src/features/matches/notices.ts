import { sayMoment } from '../notifications/moment-words';
import { defineNotice } from '../notifications/notices';

export const matchIsOff = defineNotice<{ start: Date; zone: string }>({
  kind: 'matches',
  nl: (when) => ({
    title: 'Wedstrijd gaat niet door',
    body: `Je wedstrijd van ${sayMoment('nl', when)} is afgezegd.`,
  }),
  en: (when) => ({
    title: 'Match is off',
    body: `Your match on ${sayMoment('en', when)} was called off.`,
  }),
});
