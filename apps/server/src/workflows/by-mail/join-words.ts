import type { Language } from '@clubmatch/domain/languages';

const en = {
  title: 'Join your clubmates',
  intro: 'Say what you play, and you are in.',
  newHere: 'You are new to Clubmatch, so say what you play.',
  notPlayed: "I don't play this",
  chooseLevel: 'Choose your level',
  level: (sport: string) => `${sport} level`,
  playsAt: (sport: string, rating: string) =>
    `I play ${sport.toLowerCase()} (KNLTB rating ${rating})`,
  levels: [
    'Beginner',
    'Improver (KNLTB 9 or 8)',
    'Club player (KNLTB 7)',
    'Advanced (KNLTB 6 or 5)',
    'Expert (KNLTB 4 or better)',
  ],
  acceptRules: 'I accept the house rules: behave here as you would at the club',
  rules: 'House rules',
  privacy: 'Privacy',
  join: 'Join Clubmatch',
  yes: "Yes, I'm in",
  yesAt: (moment: string) => `Yes, on ${moment}`,
  no: "I can't make it",
  otherLanguage: 'Nederlands',
  needsSport: 'Choose at least one sport.',
  needsLevel: (sport: string) =>
    `This invitation is for ${sport.toLowerCase()}, so choose that sport too.`,
  needsRules: 'Accept the house rules to join.',
  declined: (name: string) => `${name} knows that you can't make it.`,
  full: 'This game is full now. You can still join Clubmatch, for the next one.',
  off: 'This invitation no longer stands. You can still join Clubmatch.',
  joined: 'You are in',
  joinedText:
    'Clubmates can invite you now, and you can answer by e-mail. Say in Clubmatch when you can play, and it finds who is free then.',
  missed: 'That plan did not work out after all. Something changed in the meantime.',
  signInWith: (email: string) => `You sign in with ${email} and a code by e-mail.`,
  open: 'Open Clubmatch',
};

const nl: typeof en = {
  title: 'Doe mee met je clubgenoten',
  intro: 'Zeg wat je speelt, en je doet mee.',
  newHere: 'Je bent nieuw in Clubmatch, dus zeg even wat je speelt.',
  notPlayed: 'Speel ik niet',
  chooseLevel: 'Kies je niveau',
  level: (sport) => `Niveau ${sport.toLowerCase()}`,
  playsAt: (sport, rating) => `Ik speel ${sport.toLowerCase()} (speelsterkte ${rating})`,
  levels: [
    'Beginner',
    'Licht gevorderd (KNLTB 9 of 8)',
    'Clubspeler (KNLTB 7)',
    'Gevorderd (KNLTB 6 of 5)',
    'Topspeler (KNLTB 4 of sterker)',
  ],
  acceptRules: 'Ik ga akkoord met de huisregels: gedraag je hier zoals op de club',
  rules: 'Huisregels',
  privacy: 'Privacy',
  join: 'Meld me aan',
  yes: 'Ja, ik doe mee',
  yesAt: (moment) => `Ja, op ${moment}`,
  no: 'Ik kan niet',
  otherLanguage: 'English',
  needsSport: 'Kies minstens één sport.',
  needsLevel: (sport) => `Deze uitnodiging is voor ${sport.toLowerCase()}, dus kies die sport ook.`,
  needsRules: 'Ga akkoord met de huisregels om mee te doen.',
  declined: (name) => `${name} weet dat je niet kunt.`,
  full: 'Dit potje is nu vol. Je kunt je wel aanmelden, voor het volgende.',
  off: 'Deze uitnodiging geldt niet meer. Je kunt je wel aanmelden.',
  joined: 'Je doet mee',
  joinedText:
    'Clubgenoten kunnen je nu uitnodigen, en antwoorden kan vanuit je mail. Geef in Clubmatch aan wanneer je kunt, dan zie je wie er dan ook kan.',
  missed: 'Die afspraak is toch niet gelukt. Er is intussen iets veranderd.',
  signInWith: (email) => `Je logt in met ${email} en een code per mail.`,
  open: 'Open Clubmatch',
};

export const joinWords: Record<Language, typeof en> = { en, nl };
