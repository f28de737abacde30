import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    unknown_time_zone: 'Kies een tijdzone uit de lijst',
  },
};
