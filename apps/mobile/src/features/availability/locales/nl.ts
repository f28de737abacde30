import type { en } from './en';

export const nl: typeof en = {
  "title": "Wanneer kun je spelen?",
  "saving": "Opslaan…",
  "notSaved": "Je tijden zijn nog niet opgeslagen.",
  "evenings": "+ Avonden",
  "weekend": "+ Weekend",
  "enter": "Tijden invullen",
  "copy": "Overnemen van {{sport}}",
  "grid": "Je week. Met “Tijden invullen” wijzig je die met een formulier.",
  "hint": "Tik of sleep om aan te geven wanneer je kunt.",
  "day": "Dag",
  "from": "Van",
  "to": "Tot",
  "add": "Toevoegen",
  "removeThis": "{{what}} verwijderen",
  "exceptions": "Uitzonderingen",
  "addException": "Uitzondering toevoegen",
  "away": "Afwezig",
  "extra": "Extra tijd",
  "firstDate": "Eerste dag",
  "lastDate": "Laatste dag",
  "allSports": "Alle sporten",
  "wholeDay": "Hele dag",
  "toFind": "Zoek een tegenstander",
  "refusals": {
    "ends_before_start": "Kies een einde na het begin",
    "too_many_exceptions": "Je kunt maximaal {{limit}} uitzonderingen hebben"
  }
};
