import { MINUTE } from '@clubmatch/domain/dates';
import {
  CLAIM_CODE_LIFETIME,
  RESET_LINK_LIFETIME,
  SIGN_IN_MAIL_LIFETIME,
} from '@clubmatch/domain/joining';
import type { Language } from '@clubmatch/domain/languages';
import { type LetterCard, writeMail } from '../../platform/mail/layout';

const CODE_MINUTES = CLAIM_CODE_LIFETIME.byMail / MINUTE;
const LINK_MINUTES = RESET_LINK_LIFETIME / MINUTE;
const SIGN_IN_MINUTES = SIGN_IN_MAIL_LIFETIME / MINUTE;

/** A mail of one card, whose title is the subject. */
function oneCard(language: Language, cards: Record<Language, LetterCard & { title: string }>) {
  return writeMail({ language, subject: cards[language].title, cards: [cards[language]] });
}

export const claimCodeMail = (
  language: Language,
  { clubName, code }: { clubName: string; code: string },
) =>
  oneCard(language, {
    en: {
      title: 'Your Clubmatch claim code',
      paragraphs: [`Enter this code in Clubmatch to register as a member of ${clubName}:`],
      code,
      note: `It works for ${CODE_MINUTES} minutes. Didn't ask for it? Then do nothing: without the code nobody can register with your federation number.`,
    },
    nl: {
      title: 'Je aanmeldcode voor Clubmatch',
      paragraphs: [`Vul deze code in Clubmatch in om je aan te melden als lid van ${clubName}:`],
      code,
      note: `De code werkt ${CODE_MINUTES} minuten. Niet om gevraagd? Dan hoef je niets te doen: zonder de code kan niemand zich met jouw bondsnummer aanmelden.`,
    },
  });

const OTHERS_SHUT_OUT = {
  en: 'This is your first sign-in by e-mail. So that only you have access, it signs out other devices and removes any password. Your profile and matches stay, and you can choose a password under Account.',
  nl: 'Je logt voor het eerst in via e-mail. Zodat alleen jij toegang hebt, worden andere apparaten uitgelogd en vervalt een eventueel wachtwoord. Je profiel en wedstrijden blijven, en onder Account kun je een wachtwoord kiezen.',
};

export const signInMail = (
  language: Language,
  { code, link, shutsOthersOut }: { code: string; link: string; shutsOthersOut: boolean },
) =>
  oneCard(language, {
    en: {
      title: 'Sign in to Clubmatch',
      paragraphs: [
        'Enter this code in Clubmatch, or use the link to sign in on this device.',
        ...(shutsOthersOut ? [OTHERS_SHUT_OUT.en] : []),
      ],
      code,
      button: { label: 'Sign in', url: link },
      note: `It works once, for ${SIGN_IN_MINUTES} minutes. Give the code to nobody. Didn't ask for it? Then do nothing.`,
    },
    nl: {
      title: 'Inloggen bij Clubmatch',
      paragraphs: [
        'Vul deze code in Clubmatch in, of log met de link in op dit apparaat.',
        ...(shutsOthersOut ? [OTHERS_SHUT_OUT.nl] : []),
      ],
      code,
      button: { label: 'Inloggen', url: link },
      note: `Dit werkt één keer, ${SIGN_IN_MINUTES} minuten lang. Geef de code aan niemand. Niet om gevraagd? Dan hoef je niets te doen.`,
    },
  });

export const resetMail = (language: Language, url: string) =>
  oneCard(language, {
    en: {
      title: 'Choose a new Clubmatch password',
      button: { label: 'Choose a new password', url },
      note: `The link works once, for ${LINK_MINUTES} minutes. Didn't ask for it? Then do nothing: your password stays as it is.`,
    },
    nl: {
      title: 'Kies een nieuw wachtwoord voor Clubmatch',
      button: { label: 'Nieuw wachtwoord kiezen', url },
      note: `De link werkt één keer, ${LINK_MINUTES} minuten lang. Niet om gevraagd? Dan hoef je niets te doen: je wachtwoord blijft zoals het is.`,
    },
  });

export const emailChangedMail = (language: Language) =>
  oneCard(language, {
    en: {
      title: 'Your Clubmatch e-mail address was changed',
      paragraphs: [
        'Your Clubmatch account has a new e-mail address. You can no longer sign in with this one.',
        "Wasn't that you? Then somebody else has got into it. Ask an admin of your club to release your number, and register again.",
      ],
    },
    nl: {
      title: 'Je e-mailadres voor Clubmatch is gewijzigd',
      paragraphs: [
        'Je Clubmatch-account heeft een nieuw e-mailadres. Met dit adres kun je niet meer inloggen.',
        'Was jij dat niet? Dan is iemand anders erin gekomen. Vraag een beheerder van je club om je nummer vrij te geven en meld je opnieuw aan.',
      ],
    },
  });
