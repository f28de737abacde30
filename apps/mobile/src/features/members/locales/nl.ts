import type { en } from './en';

export const nl: typeof en = {
  federationNo: 'Bondsnummer',
  displayName: 'Je naam',
  displayNameHint: 'Zo zien clubgenoten je',
  sports: 'Wat speel je, en op welk niveau?',
  sportsHint: 'Een schatting is prima: je niveau volgt je uitslagen.',
  sportsNeeded: 'Kies minstens één sport',
  levelIn: 'Niveau in {{sport}}',
  levels: {
    level1: 'Beginner: je leert de slagen',
    level2: 'Licht gevorderd: je houdt een rally gaande',
    level3: 'Clubspeler: je speelt regelmatig een partij',
    level4: 'Gevorderd: je draait goed mee in de competitie',
    level5: 'Topspeler: je hoort bij de besten van de club',
  },
  editProfile: 'Profiel bewerken',
  settings: 'Instellingen',
  myTimes: 'Mijn tijden',
  language: 'Taal',
  clubAndAccount: 'Club en account',
  signOut: 'Uitloggen',
  setup: {
    title: 'Maak je profiel',
    welcome: 'Welkom bij {{club}}',
    next: 'Verder',
  },
  photo: {
    add: 'Foto toevoegen',
    change: 'Andere foto',
    remove: 'Foto verwijderen',
    removeQuestion: 'Je foto verwijderen?',
    crop: 'Snijd je foto bij',
    use: 'Foto gebruiken',
    zoom: 'Zoom',
    drag: 'Sleep de foto om hem te verplaatsen',
    denied: 'Geef in de instellingen van je telefoon toegang tot je foto’s',
    unavailable: 'De foto kon niet worden geopend. Het kan ook zonder.',
  },
  standing: {
    suspended: 'Geschorst',
    without_consent: 'Junior zonder toestemming',
    registered: 'Aangemeld',
    without_code: 'Aangemeld zonder code',
    unregistered: 'Niet aangemeld',
    inactive: 'Inactief',
    admin: 'Beheerder',
  },
  filters: {
    suspended: 'Geschorst',
    without_consent: 'Junior zonder toestemming',
    all: 'Iedereen',
    registered: 'Aangemeld',
    unregistered: 'Niet aangemeld',
    unconfirmed: 'Wacht op bevestiging',
    without_code: 'Zonder code',
    admins: 'Beheerders',
    inactive: 'Inactief',
  },
  list: {
    add: 'Lid toevoegen',
    added: '{{name}} staat op de lijst',
    search: 'Zoek op naam of nummer',
    show: 'Toon',
    standing: 'Status',
    nobody: 'Niemand gevonden',
    showAll: 'Toon iedereen',
    import: 'Importeren',
  },
  entry: {
    title: 'Lid',
    edit: 'Lid bewerken',
    name: 'Naam',
    emailHint: 'Niet verplicht. Als de server kan mailen, gaat de aanmeldcode hierheen.',
    birthDate: 'Geboortedatum',
    birthDateHint: 'Niet verplicht. Jeugdleden hebben een aanmeldcode nodig.',
    clearBirthDate: 'Geboortedatum wissen',
    nameInApp: 'Naam in de app',
    registeredOn: 'Aangemeld op',
    withoutCode:
      'Aangemeld met alleen het bondsnummer. Is dit iemand anders, geef het nummer dan vrij.',
  },
  code: {
    needed:
      'Dit lid heeft een aanmeldcode nodig. Een nieuwe code vervangt de code die je eerder gaf.',
    notNeeded: 'Dit lid kan zich aanmelden met alleen het bondsnummer.',
    make: 'Aanmeldcode maken',
    validUntil: 'Geldig tot {{when}}. Je ziet de code alleen nu.',
    copy: 'Code kopiëren',
  },
  acts: {
    appoint: {
      label: 'Beheerder maken',
      question: '{{name}} beheerder maken?',
      effect: 'Beheerders zien de hele ledenlijst en kunnen alles in Clubbeheer wijzigen.',
    },
    dismiss: {
      label: 'Beheerdersrol beëindigen',
      question: 'Beheerdersrol van {{name}} beëindigen?',
      effect: 'Het lid blijft lid, maar kan Clubbeheer niet meer openen.',
    },
    deactivate: {
      label: 'Op inactief zetten',
      question: '{{name}} op inactief zetten?',
      effect:
        'Het lid wordt uitgelogd en komende wedstrijden en uitdagingen vervallen. De uitslagen blijven staan en je kunt het lid weer activeren.',
    },
    reactivate: {
      label: 'Weer activeren',
      question: '{{name}} weer activeren?',
      effect: 'Het lid kan Clubmatch weer gebruiken.',
    },
    suspend: {
      label: 'Schorsen',
      question: '{{name}} schorsen?',
      effect:
        'Het lid kan er niet meer in tot je de schorsing opheft, ook niet door zich opnieuw aan te melden. Komende wedstrijden en uitdagingen vervallen.',
    },
    reinstate: {
      label: 'Schorsing opheffen',
      question: 'Schorsing van {{name}} opheffen?',
      effect: 'Het lid kan weer inloggen. Wat is vervallen, blijft vervallen.',
    },
    release: {
      label: 'Nummer vrijgeven',
      question: 'Nummer van {{name}} vrijgeven?',
      effect:
        'Wie zich ermee heeft aangemeld wordt oud-lid, en verliest de rating en komende wedstrijden. Dit kun je niet terugdraaien. Daarna kan iemand zich met een aanmeldcode opnieuw aanmelden.',
    },
    remove: {
      label: 'Van de lijst verwijderen',
      question: '{{name}} van de lijst verwijderen?',
      effect: 'Met dit nummer kan dan niemand zich aanmelden.',
    },
  },
  refusals: {
    level_locked: 'Je hebt al een uitslag in deze sport, dus je niveau volgt nu je uitslagen',
    photo_unreadable: 'Deze afbeelding is niet te lezen. Kies een JPEG- of PNG-foto.',
    number_listed: 'Dit nummer staat al op de lijst',
    born_in_future: 'Deze datum ligt in de toekomst',
    entry_has_history:
      'Met dit nummer heeft iemand zich eerder aangemeld, dus je kunt het alleen op inactief zetten',
    entry_inactive: 'Activeer dit lid eerst weer',
    last_admin:
      'De club heeft een beheerder nodig. Benoem eerst een ander lid dat zich heeft aangemeld.',
  },
};
