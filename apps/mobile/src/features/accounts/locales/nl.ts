import type { en } from './en';

export const nl: typeof en = {
  email: 'E-mailadres',
  password: 'Wachtwoord',
  passwordHint: 'Minstens {{limit}} tekens',
  unreachable: 'Inloggen is niet bereikbaar, probeer het opnieuw',
  welcome: {
    promise: 'Vind je volgende potje op je eigen club',
    explanation:
      'Een clubgenoot van jouw niveau die kan als jij kunt, met een vrije baan. Voor tennis, padel en pickleball.',
  },
  demo: {
    title: 'Probeer de democlub {{club}}',
    signInAs: 'Tik op een naam om in te loggen',
    admin: '{{name}} (beheerder)',
    registerWith: 'Of meld je aan met een vrij nummer',
  },
  signIn: {
    title: 'Inloggen',
  },
  register: {
    title: 'Aanmelden',
    intro: 'Clubmatch is voor leden. Met je bondsnummer vinden we je op de lijst van je club.',
    numberHint: 'De 8 cijfers op je ledenpas',
    submit: 'Account maken',
    haveAccount: 'Ik heb al een account',
    club: 'Club',
    severalClubs: 'Je bent lid van meer clubs. Welke wil je gebruiken?',
    notFoundHint:
      'Controleer het nummer, of vraag je club om je op de lijst te zetten. Misschien doet je club ook nog niet mee.',
    registeredHint:
      'Was jij dat? Log dan in. Zo niet, vraag dan een beheerder van {{club}} om je nummer vrij te geven.',
  },
  code: {
    label: 'Aanmeldcode',
    byHand: 'Voor dit nummer is een aanmeldcode nodig. Die krijg je van een beheerder van je club.',
    byMail:
      'We hebben een aanmeldcode gemaild naar het adres dat je club van je heeft. Een beheerder van je club kan je er ook een geven.',
    again: 'Stuur een nieuwe code',
    sent: 'Er is een nieuwe code onderweg',
  },
  forgot: {
    title: 'Wachtwoord vergeten?',
    intro: 'We mailen je een link waarmee je een nieuw wachtwoord kiest.',
    send: 'Stuur de link',
    sent: 'Kijk in je mail',
    sentHint: 'Als er een account is met {{email}}, is er een link onderweg. Kijk ook bij je spam.',
    noMail: 'Deze server kan geen e-mail versturen',
    noMailHint:
      'Vraag het je club. Wie Clubmatch voor de club draait, kan je een herstellink geven.',
    back: 'Terug naar inloggen',
  },
  reset: {
    title: 'Nieuw wachtwoord',
    intro: 'Als je het opslaat, word je op je andere apparaten uitgelogd.',
    save: 'Opslaan en inloggen',
    done: 'Je wachtwoord is gewijzigd',
    again: 'Vraag een nieuwe link aan',
  },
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
    wrong_password: 'Dit is niet je huidige wachtwoord',
    email_in_use: 'Een ander account heeft dit adres al',
    club_in_use: 'Wissel eerst naar een andere club',
    successor_needed:
      'Je bent de enige beheerder van {{club}}. Maak eerst een ander lid beheerder.',
    reset_link_expired: 'Deze link is verlopen of al gebruikt',
  },
};
