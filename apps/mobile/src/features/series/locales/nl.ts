import type { en } from './en';

export const nl: typeof en = {
  firstDate: 'Eerste datum',
  from: 'Vanaf',
  date: 'Datum',
  time: 'Tijd',
  repeat: 'Herhalen',
  every: { once: 'Eén keer', week: 'Elke week', fortnight: 'Om de week' },
  weekly: 'Elke {{weekday}} om {{time}}',
  fortnightly: 'Om de week op {{weekday}} om {{time}}',
  hasLastDate: 'Er is een laatste datum',
  lastDate: 'Laatste datum',
  move: 'Deze datum verzetten',
  moveHint: 'Alleen deze datum wordt verzet. Wie meedoet, hoort het.',
  refusals: {
    organisers_only: 'Alleen een organisator kan dit doen',
    start_out_of_reach: 'Kies een begin dat nog moet komen, binnen een jaar',
    last_date_before_first: 'De laatste datum ligt vóór de eerste',
    ends_after_midnight: 'Het moet uiterlijk om middernacht afgelopen zijn',
    change_too_far_ahead: 'Een wijziging kan tot 8 weken vooruit ingaan',
    date_closed: 'Deze datum kan niet meer worden gewijzigd',
    date_overlaps: 'Op die tijd staat al een andere datum gepland',
  },
};
