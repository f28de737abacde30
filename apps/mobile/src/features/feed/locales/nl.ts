import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    kudos_own_match: 'Je kunt je eigen wedstrijd geen schouderklopje geven',
  },
};
