import { MINUTE } from '@clubmatch/domain/dates';
import { CLAIM_CODE_LIFETIME, RESET_LINK_LIFETIME } from '@clubmatch/domain/joining';
import type { Language } from '@clubmatch/domain/languages';
import type { Mail } from '../../platform/mail/mailer';

type Wording<Values> = Record<Language, (values: Values) => Mail>;

const mail = (subject: string, ...paragraphs: string[]) => ({
  subject,
  text: paragraphs.join('\n\n'),
});

const CODE_MINUTES = CLAIM_CODE_LIFETIME.byMail / MINUTE;
const LINK_MINUTES = RESET_LINK_LIFETIME / MINUTE;

export const claimCodeMail: Wording<{ clubName: string; code: string }> = {
  en: ({ clubName, code }) =>
    mail(
      'Your Clubmatch claim code',
      `Enter this code in Clubmatch to register as a member of ${clubName}:`,
      code,
      `It works for ${CODE_MINUTES} minutes. Didn't ask for it? Then do nothing: without the code nobody can register with your federation number.`,
    ),
  nl: ({ clubName, code }) =>
    mail(
      'Je aanmeldcode voor Clubmatch',
      `Vul deze code in Clubmatch in om je aan te melden als lid van ${clubName}:`,
      code,
      `De code werkt ${CODE_MINUTES} minuten. Niet om gevraagd? Dan hoef je niets te doen: zonder de code kan niemand zich met jouw bondsnummer aanmelden.`,
    ),
};

export const resetMail: Wording<{ link: string }> = {
  en: ({ link }) =>
    mail(
      'Choose a new Clubmatch password',
      'Open this link to choose a new password:',
      link,
      `It works once, for ${LINK_MINUTES} minutes. Didn't ask for it? Then do nothing: your password stays as it is.`,
    ),
  nl: ({ link }) =>
    mail(
      'Kies een nieuw wachtwoord voor Clubmatch',
      'Open deze link om een nieuw wachtwoord te kiezen:',
      link,
      `De link werkt één keer, ${LINK_MINUTES} minuten lang. Niet om gevraagd? Dan hoef je niets te doen: je wachtwoord blijft zoals het is.`,
    ),
};

export const emailChangedMail: Record<Language, Mail> = {
  en: mail(
    'Your Clubmatch e-mail address was changed',
    'Your Clubmatch account has a new e-mail address. You can no longer sign in with this one.',
    "Wasn't that you? Then somebody knows your password. Ask an admin of your club to release your number, and register again.",
  ),
  nl: mail(
    'Je e-mailadres voor Clubmatch is gewijzigd',
    'Je Clubmatch-account heeft een nieuw e-mailadres. Met dit adres kun je niet meer inloggen.',
    'Was jij dat niet? Dan kent iemand je wachtwoord. Vraag een beheerder van je club om je nummer vrij te geven en meld je opnieuw aan.',
  ),
};
