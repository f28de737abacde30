import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    group_full: 'In deze groep passen niet meer mensen',
    cannot_join_group: 'Een van deze clubgenoten kan niet bij deze groep',
    too_many_groups: 'Je zit in {{limit}} groepen. Verlaat er eerst een.',
    last_organiser: 'Maak eerst iemand anders organisator',
    too_many_courts: 'Dat zijn meer banen dan waarop de groep speelt',
  },
};
