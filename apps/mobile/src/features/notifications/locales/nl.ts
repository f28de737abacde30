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
    failed: 'Meldingen aanzetten is niet gelukt. We proberen het weer als je de app opent.',
  },
  channels: { push: 'Op je telefoon of computer', mail: 'Per e-mail' },
  mail: {
    on: 'Je bent per mail bereikbaar',
    off: 'Je krijgt geen mail',
    to: {
      own: 'Mail gaat naar {{address}}. Je kunt vanuit de mail antwoorden, zonder in te loggen.',
      listed:
        'Mail gaat naar je adres op de ledenlijst van de club. Liever naar {{address}}? Bevestig dat adres dan.',
      nobody:
        'Bevestig {{address}}, dan kun je uitdagingen en wijzigingen per mail krijgen en daar beantwoorden.',
      refused:
        'Mail aan jouw adres is geweigerd. Controleer of {{address}} klopt en bevestig het, of wijzig het onder Account.',
      unavailable:
        'Bij jouw club kan Clubmatch nog geen mail versturen. Anders kon je uitdagingen en wijzigingen per mail krijgen en daar beantwoorden. Je club kan het vragen aan de serverbeheerder.',
    },
    forAdmins:
      'Deze server verstuurt geen mail. Met mail horen ook leden zonder meldingen van uitdagingen, antwoorden ze vanuit hun postvak en loggen ze in zonder wachtwoord. Vraag de serverbeheerder om SMTP_URL in te stellen.',
    prove: 'Mail me een bevestigingslink',
    sendAgain: 'Stuur de link opnieuw',
    sent: 'We hebben een link gestuurd naar {{address}}. Open die en tik op de knop.',
    switch: '{{kind}} per mail',
    footnote:
      'Tot je zelf kiest, krijg je alleen mail zolang geen van je apparaten meldingen krijgt. Wat haast heeft komt binnen een paar minuten, de rest om 8:00 of 17:00. Wat je hier al zag, mailen we niet.',
  },
  kinds: {
    challenges: 'Uitdagingen',
    matches: 'Wijzigingen in wedstrijden',
    reminders: 'Herinneringen',
    messages: 'Berichten',
    results: 'Uitslagen',
    duos: "Duo's",
    games: 'Open potjes',
    announcements: 'Mededelingen',
  },
  hints: {
    challenges: 'Nieuw, geaccepteerd of afgeslagen',
    matches: 'Afgezegd, of geen baan vrij',
    reminders: 'Voor een wedstrijd, en voordat een uitslag vanzelf vaststaat',
    messages: 'Behalve als je de chat open hebt',
    results: 'Om te bevestigen, of betwist',
    duos: 'Uitnodigingen en antwoorden',
    games: 'Potjes die bij je niveau en tijden passen, een paar per week',
    announcements: 'Van de club, zoals banen die dicht zijn',
  },
  footnote: 'Wat je hier ook kiest: alles staat in je Agenda en je inbox.',
  refusals: {},
};
