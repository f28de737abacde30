/** The words of the mails to people who have not registered. */
import { PERSONAL_LINK_DAYS } from '@clubmatch/domain/invitations';
import type { Language } from '@clubmatch/domain/languages';
import { type LetterCard, writeMail } from '../../platform/mail/layout';

const en = {
  subject: (club: string) => `${club} invites you to Clubmatch`,
  reminderSubject: (club: string) => `Reminder: join your clubmates at ${club}`,
  text: (club: string) =>
    `${club} uses Clubmatch. It finds you a clubmate of your level who is free when you are, with a free court. Joining takes a minute, and you need no app or password.`,
  join: 'Join Clubmatch',
  personal: `This link is yours alone, so do not forward it. It works for ${PERSONAL_LINK_DAYS} days.`,
  reason: (club: string) =>
    `You are getting this e-mail because you are on the member list of ${club}.`,
  neverAgain: 'Never invite me again',

  asks: (name: string, game: string) => `${name} invites you to play ${game.toLowerCase()}`,
  explanation: (club: string) =>
    `${club} arranges games with Clubmatch. Saying yes registers you there, without an app or a password.`,
  note: 'Note',
  answer: 'Answer',
  yoursAlone: 'This link is yours alone, so do not forward it.',
};

const nl: typeof en = {
  subject: (club) => `${club} nodigt je uit voor Clubmatch`,
  reminderSubject: (club) => `Herinnering: doe mee met je clubgenoten van ${club}`,
  text: (club) =>
    `${club} gebruikt Clubmatch. Daar vind je een clubgenoot van jouw niveau die kan als jij kunt, met een vrije baan. Meedoen kost een minuut, en je hebt geen app of wachtwoord nodig.`,
  join: 'Doe mee',
  personal: `Deze link is alleen voor jou, dus stuur hem niet door. Hij werkt ${PERSONAL_LINK_DAYS} dagen.`,
  reason: (club) => `Je krijgt deze mail omdat je op de ledenlijst van ${club} staat.`,
  neverAgain: 'Nodig me nooit meer uit',

  asks: (name, game) => `${name} nodigt je uit voor ${game.toLowerCase()}`,
  explanation: (club) =>
    `Bij ${club} spreken leden af met Clubmatch. Zeg je ja, dan ben je daar meteen aangemeld, zonder app of wachtwoord.`,
  note: 'Bericht',
  answer: 'Antwoorden',
  yoursAlone: 'Deze link is alleen voor jou, dus stuur hem niet door.',
};

export const invitationWords: Record<Language, typeof en> = { en, nl };

interface Envelope {
  language: Language;
  clubName: string;
  stopUrl: string;
}

export function mailToListed(
  { language, clubName, stopUrl }: Envelope,
  subject: string,
  cards: LetterCard[],
) {
  const { reason, neverAgain } = invitationWords[language];
  const unsubscribe = { label: neverAgain, url: stopUrl };
  return writeMail({ language, clubName, subject, cards, reason: reason(clubName), unsubscribe });
}

/** People who share an address get one mail, with a card and a link for each. */
export function clubInvitationMail(
  envelope: Envelope & { note: string; isReminder?: boolean },
  people: { fullName: string; url: string }[],
) {
  const { language, clubName, note, isReminder } = envelope;
  const words = invitationWords[language];
  const subject = (isReminder ? words.reminderSubject : words.subject)(clubName);
  return mailToListed(envelope, subject, [
    { title: subject, paragraphs: [words.text(clubName), note].filter(Boolean) },
    ...people.map(({ fullName, url }) => ({
      title: fullName,
      button: { label: words.join, url },
      note: words.personal,
    })),
  ]);
}
