import type { RefusalCode } from '@clubmatch/contract/refusals';
import type { Language } from '@clubmatch/domain/languages';

const en = {
  greeting: (name: string) => `Hi ${name},`,
  andMore: (count: number) => ` (and ${count} more)`,
  leftOut: (count: number) => `There ${count === 1 ? 'is' : 'are'} ${count} more in your inbox.`,
  what: 'What',
  answer: 'Answer',
  view: 'View',
  noSignIn: 'No need to sign in. The buttons answer for you, so do not forward this e-mail.',
  openApp: 'Open in Clubmatch',
  addToCalendar: 'Add to my calendar',
  forMember: (name: string, club: string) => `For ${name} · ${club}`,
  reason: (name: string, club: string) =>
    `This e-mail is for ${name}, who uses Clubmatch at ${club}. In the app, under Profile and Notifications, you choose which e-mails you get.`,
  forName: (name: string) => `for ${name}`,
  yes: 'Yes',
  back: 'No, go back',
  unsubscribe: 'Stop these e-mails',
  changed: 'Something changed in the meantime. This is how it stands now.',
  refusals: {
    player_busy: 'One of the players has other plans then.',
    you_are_busy: 'You have other plans then.',
    game_full: 'Somebody just took the last seat.',
    too_many_tries: 'That was too many tries. Try again later.',
  } as Partial<Record<RefusalCode, string>>,
  refused: 'That is not possible now.',
  saved: 'Your answer is saved',

  stop: {
    title: 'Stop these e-mails?',
    text: 'You then hear of challenges and changes to your matches only in the app.',
    doneTitle: 'You will get no more of these e-mails',
    doneText: 'Challenges and changes to your matches are still in the app.',
    undo: 'E-mail me again',
  },
  prove: {
    subject: 'Confirm your e-mail address for Clubmatch',
    text: 'Confirm this address, and Clubmatch can e-mail you about challenges and changes to your matches.',
    button: 'Confirm this address',
    note: "The link works for a day. Didn't ask for it? Then do nothing.",
    title: 'Is this your address?',
    doneTitle: 'Your address is confirmed',
    doneText: 'E-mail from Clubmatch goes to this address.',
    address: 'E-mail address',
  },
};

const nl: typeof en = {
  greeting: (name) => `Hoi ${name},`,
  andMore: (count) => ` (en nog ${count})`,
  leftOut: (count) => `In je inbox ${count === 1 ? 'staat' : 'staan'} er nog ${count}.`,
  what: 'Wat',
  answer: 'Antwoorden',
  view: 'Bekijken',
  noSignIn: 'Inloggen hoeft niet. De knoppen antwoorden namens jou, dus stuur deze mail niet door.',
  openApp: 'Openen in Clubmatch',
  addToCalendar: 'Zet in mijn agenda',
  forMember: (name, club) => `Voor ${name} · ${club}`,
  reason: (name, club) =>
    `Deze mail is voor ${name}, die Clubmatch gebruikt bij ${club}. In de app kies je onder Profiel en Meldingen wat je gemaild krijgt.`,
  forName: (name) => `voor ${name}`,
  yes: 'Ja',
  back: 'Nee, ga terug',
  unsubscribe: 'Stop deze mails',
  changed: 'Er is intussen iets veranderd. Zo staat het er nu voor.',
  refusals: {
    player_busy: 'Een van de spelers heeft dan al iets anders.',
    you_are_busy: 'Je hebt dan al iets anders.',
    game_full: 'Iemand nam net de laatste plek.',
    too_many_tries: 'Dat waren te veel pogingen. Probeer het later opnieuw.',
  },
  refused: 'Dat kan nu niet.',
  saved: 'Je antwoord is opgeslagen',

  stop: {
    title: 'Deze mails stoppen?',
    text: 'Uitdagingen en wijzigingen in je wedstrijden zie je dan alleen nog in de app.',
    doneTitle: 'Je krijgt deze mails niet meer',
    doneText: 'Uitdagingen en wijzigingen in je wedstrijden staan nog wel in de app.',
    undo: 'Mail me toch weer',
  },
  prove: {
    subject: 'Bevestig je e-mailadres voor Clubmatch',
    text: 'Bevestig dit adres, dan kan Clubmatch je mailen over uitdagingen en wijzigingen in je wedstrijden.',
    button: 'Dit adres bevestigen',
    note: 'De link werkt een dag. Niet om gevraagd? Dan hoef je niets te doen.',
    title: 'Is dit jouw adres?',
    doneTitle: 'Je adres is bevestigd',
    doneText: 'Mail van Clubmatch gaat naar dit adres.',
    address: 'E-mailadres',
  },
};

export const mailWords: Record<Language, typeof en> = { en, nl };
