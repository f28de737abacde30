import type { en } from './en';

export const nl: typeof en = {
  refusals: {
    wrong_credentials: 'Onjuist e-mailadres of wachtwoord',
    number_not_found: 'Nummer niet gevonden bij een aangesloten club',
    number_registered: 'Nummer is al geregistreerd',
    club_not_chosen:
      'Dit nummer staat bij meer clubs op de lijst. Probeer het opnieuw en kies er een.',
    wrong_claim_code: 'Deze code klopt niet of is verlopen',
    email_taken:
      'Er is al een account met dit adres. Log in, of gebruik hier het wachtwoord ervan als je weg bent bij je club.',
    cannot_mail: 'Hiervoor kan geen e-mail worden verstuurd. Vraag je club om hulp.',
    reset_link_expired: 'Deze link is verlopen of al gebruikt',
  },
};
