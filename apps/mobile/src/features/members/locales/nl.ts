import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    level_locked: 'Je hebt al een uitslag in deze sport, dus je niveau volgt nu je uitslagen',
    photo_unreadable: 'Deze afbeelding is niet te lezen. Kies een JPEG- of PNG-foto.',
    number_listed: 'Dit nummer staat al op de lijst',
    born_in_future: 'Deze datum ligt in de toekomst',
    entry_has_history:
      'Met dit nummer heeft iemand zich eerder aangemeld, dus je kunt het alleen deactiveren',
    entry_inactive: 'Activeer dit lid eerst weer',
    last_admin:
      'De club heeft een beheerder nodig. Benoem eerst een ander lid dat zich heeft aangemeld.',
  },
};
