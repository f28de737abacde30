import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    own_suspension: 'Je kunt jezelf niet schorsen',
    not_a_junior: 'Volgens de geboortedatum op de lijst is dit lid geen junior',
  },
};
