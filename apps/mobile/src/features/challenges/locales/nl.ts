import type { en } from './en';

export const nl: typeof en = {
  "compose": "{{name}} uitdagen",
  "title": "Uitdaging",
  "duration": "Speelduur",
  "picked": "We kozen de beste momenten",
  "count": "{{count}} van {{limit}}",
  "limit": "Maximaal {{limit}} momenten",
  "start": "Begintijd",
  "noMoments": "Jullie hebben geen moment van deze lengte",
  "note": "Berichtje erbij (optioneel)",
  "send": "Uitdaging versturen",
  "sent": "Uitdaging verstuurd",
  "challengesYou": "{{name}} daagt je uit",
  "pick": "Tik op een moment om te accepteren",
  "accept": "{{moment}} accepteren",
  "decline": "Afslaan",
  "withdraw": "Intrekken",
  "declineTitle": "Deze uitdaging afslaan?",
  "withdrawTitle": "Deze uitdaging intrekken?",
  "toMatch": "Naar de wedstrijd",
  "status": {
    "pending": "In afwachting",
    "accepted": "Geaccepteerd",
    "declined": "Afgeslagen",
    "withdrawn": "Ingetrokken",
    "expired": "Verlopen"
  },
  "refusals": {
    "moments_invalid": "Kies verschillende momenten, op het kwartier, binnen {{days}} dagen",
    "moment_too_soon": "Een moment moet minstens 2 uur weg zijn",
    "moment_passed": "Dat moment is al begonnen. Kies een ander.",
    "opponent_unavailable": "Je kunt dit lid niet uitdagen voor deze sport",
    "already_challenged": "Er staat al een uitdaging tussen jullie open",
    "too_many_challenges": "Je hebt {{limit}} open uitdagingen. Wacht op antwoord of trek er een in.",
    "challenge_closed": "Deze uitdaging staat niet meer open"
  }
};
