import type { en } from './en';

export const nl: typeof en = {
  title: 'Meldingen',
  inbox: {
    title: 'Inbox',
    new: 'Nieuw',
    view: 'Bekijken',
    seen: 'Gezien',
    settings: 'Meldingen instellen',
    emptyTitle: 'Nog geen nieuws',
    emptyMessage:
      'Hier komen antwoorden op je uitdagingen, wijzigingen in je wedstrijden en je uitslagen.',
    toAgenda: 'Terug naar de Agenda',
  },
  invitation: 'Hoor het meteen bij een uitdaging of bericht',
  turnOn: 'Aanzetten',
  off: 'Meldingen staan uit, dus je kunt een uitdaging missen',
  settings: 'Instellen',
  openSettings: 'Open telefooninstellingen',
  onHere: 'Aan op dit apparaat',
  offHere: 'Uit op dit apparaat',
  device: {
    granted: 'Ze stoppen als je hier uitlogt.',
    undecided: 'Zet ze aan en je hoort het meteen als iemand wil spelen.',
    denied: 'Sta meldingen van Clubmatch toe in de instellingen van je telefoon.',
    blocked:
      'Je browser blokkeert ze. Tik op het pictogram naast het webadres en sta meldingen toe.',
    installFirst: 'Tik in Safari op Deel en dan op Zet op beginscherm. Open Clubmatch daarvandaan.',
    unavailable: 'Deze browser of app kan geen meldingen tonen.',
    failed: 'Dit apparaat aanmelden is niet gelukt. We proberen het weer als je de app opent.',
  },
  tellMeAbout: 'Stuur me een melding bij',
  kinds: {
    challenges: 'Uitdagingen',
    matches: 'Wijzigingen in wedstrijden',
    reminders: 'Herinneringen',
    messages: 'Berichten',
    results: 'Uitslagen',
    duos: "Duo's",
    games: 'Open potjes',
  },
  hints: {
    challenges: 'Nieuw, aangenomen of afgeslagen',
    matches: 'Afgezegd, of geen baan vrij',
    reminders: 'Voor een wedstrijd, en voordat een uitslag vanzelf vaststaat',
    messages: 'Behalve als je de chat open hebt',
    results: 'Om te bevestigen, of betwist',
    duos: 'Uitnodigingen en antwoorden',
    games: 'Potjes die bij je niveau en tijden passen, een paar per week',
  },
  footnote: 'Dit geldt voor al je apparaten. Wat op je antwoord wacht, staat altijd in je Agenda.',
  refusals: {},
};
