import type { en } from './en';

export const nl: typeof en = {
  name: 'Naam van de club',
  city: 'Plaats',
  contact: 'Contact met de club',
  noContact: 'De club heeft geen e-mailadres opgegeven. Vraag het in het clubhuis.',
  copied: 'Gekopieerd',
  notCopied: 'Kopiëren lukt niet. Selecteer de tekst zelf.',
  interest: {
    title: 'Mijn club staat er niet bij',
    intro: 'Vertel ons bij welke club je speelt, dan kijken we of die mee kan doen.',
    email: 'Je e-mailadres',
    send: 'Versturen',
    thanks: 'Bedankt!',
    thanksHint: 'We hebben {{club}} genoteerd, en dat we je kunnen bereiken op {{email}}.',
  },
  invite: {
    title: 'Leden uitnodigen',
    noLink: 'Nog geen link om te delen',
    localOnly:
      'Deze link werkt alleen op de computer waarop de server draait. Stuur hem dus niet naar leden.',
    online: 'Voor de nieuwsbrief of groepsapp',
    message:
      '{{club}} zit op Clubmatch! Vind een clubgenoot van jouw niveau die kan als jij kunt. Meld je aan met je bondsnummer: {{url}}',
    copy: 'Uitnodiging kopiëren',
    clubhouse: 'Voor in het clubhuis',
    qr: 'QR-code van de uitnodigingslink',
    secret:
      'Wie zich via deze link of QR-code aanmeldt, is meteen binnen. Deel ze dus alleen met leden, niet op een openbare website.',
    renew: 'Link vernieuwen',
    renewQuestion: 'De uitnodigingslink vernieuwen?',
    renewEffect:
      'Wie daarna de oude link of QR-code gebruikt, wacht op bevestiging door een beheerder. Wie al binnen is, blijft binnen.',
    saveQr: 'QR-code opslaan',
    notSaved: 'De QR-code kon niet worden opgeslagen',
  },
  settings: {
    title: 'Clubinstellingen',
    contact: 'Contactadres',
    contactHint:
      'Een e-mailadres. Leden zien het, en ook wie een nummer invult dat al is geregistreerd.',
    booking: 'Reserveringslink',
    bookingHint: 'Waar leden een baan reserveren',
    zone: 'Tijdzone',
    zoneHint: 'Alle tijden in de app volgen deze klok',
    zoneSearch: 'Zoek een grote stad',
    noZone: 'Geen tijdzone gevonden. Probeer de Engelse naam van je hoofdstad.',
    appoint: 'Beheerder benoemen',
    appointHint: 'Kies een lid uit de lijst',
  },
  refusals: {
    no_public_url:
      'Deze server heeft nog geen openbaar adres, dus een link werkt niet voor leden. Vraag de serverbeheerder PUBLIC_URL in te stellen.',
    unknown_time_zone: 'Kies een tijdzone uit de lijst',
  },
};
