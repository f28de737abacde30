import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    score_refused: 'Deze uitslag kan niet kloppen. Kijk hem na en probeer het opnieuw.',
    result_too_early: 'De wedstrijd is nog niet begonnen',
    result_settled: 'Deze uitslag staat al vast',
    result_changed: 'De uitslag is net gewijzigd. Bekijk hem opnieuw.',
    result_own_side: 'De tegenpartij moet hierop reageren',
    result_own_match: 'Een andere beheerder beslist over je eigen wedstrijd',
    result_match_overlaps: 'Een speler had toen een andere wedstrijd',
  },
};
