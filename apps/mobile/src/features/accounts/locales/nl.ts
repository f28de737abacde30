import type { en } from './en';

export const nl: typeof en = {
  email: 'E-mailadres',
  password: 'Wachtwoord',
  passwordHint: 'Minstens {{limit}} tekens',
  optionalPasswordHint:
    'Niet verplicht: zonder wachtwoord log je in met een code per mail. Minstens {{limit}} tekens.',
  owner: {
    instead: 'Geen wachtwoord? Mail me een code',
    sent: 'Er is een code onderweg naar {{email}}. Kijk ook bij je spam.',
    needsCode: 'Om zeker te weten dat jij het bent, mailen we een code naar {{email}}.',
  },
  unreachable: 'Inloggen is niet bereikbaar, probeer het opnieuw',
  welcome: {
    sharedGame:
      'Deze link is voor een potje bij {{club}}. Log in of meld je aan, dan ga je er meteen heen.',
    promise: 'Vind je volgende potje op je eigen club',
    explanation:
      'Een clubgenoot van jouw niveau die kan als jij kunt, met een vrije baan. Voor tennis, padel en pickleball.',
  },
  demo: {
    title: 'Probeer de democlub {{club}}',
    signInAs: 'Tik op een naam om in te loggen',
    admin: '{{name}} (beheerder)',
    useInvitation: 'Gebruik de uitnodigingslink van de democlub',
    mailbox: 'Lees de mails die de demo verstuurt',
    registerWith: 'Of meld je aan met een vrij nummer',
  },
  signIn: {
    title: 'Inloggen',
  },
  byMail: {
    offer: 'Inloggen zonder wachtwoord',
    title: 'Inloggen via e-mail',
    intro: 'We mailen je een code en een link. Met allebei kun je inloggen.',
    send: 'Mail me een code',
    sent: 'Als er een account is met dit adres, is de mail onderweg. Kijk ook bij je spam.',
    code: 'Code uit de mail',
    ready: 'Nog één tik en je bent ingelogd op dit apparaat',
  },
  register: {
    title: 'Aanmelden',
    intro: 'Clubmatch is voor leden. Met je bondsnummer vinden we je op de lijst van je club.',
    numberHint: 'De 8 cijfers op je ledenpas',
    acceptRules: 'Ik ga akkoord met de huisregels',
    rulesNeeded: 'Ga akkoord met de huisregels om een account te maken',
    submit: 'Account maken',
    haveAccount: 'Ik heb al een account',
    club: 'Club',
    severalClubs: 'Je bent lid van meer clubs. Welke wil je gebruiken?',
    notFoundHint:
      'Controleer het nummer, of vraag je club om je op de lijst te zetten. Misschien doet je club ook nog niet mee.',
    contested:
      'Iemand heeft zich met dit nummer aangemeld en wacht op bevestiging. Was jij dat? Log dan in. Zo niet, dan krijg je het nummer met een aanmeldcode of via de uitnodigingslink van je club.',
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
  waiting: {
    title: 'Wachten op je club',
    told: 'De beheerders weten dat je er bent',
    why: 'Iedereen kan een bondsnummer opzoeken. Daarom zie je je clubgenoten pas als een beheerder heeft bevestigd dat jij het bent. Gebeurt dat niet binnen {{days}} dagen, dan vervalt je aanmelding.',
    faster:
      'Meteen naar binnen? Open de uitnodigingslink van je club of scan de QR-code. Een aanmeldcode van een beheerder werkt ook.',
    field: 'Aanmeldcode of uitnodigingslink',
    submit: 'Laat me binnen',
  },
  household: {
    add: 'Gezinslid toevoegen',
    addHint: 'Een partner of kind met hetzelfde e-mailadres',
    addIntro: 'Je gezinslid krijgt een eigen profiel, agenda en rating, en logt in met jouw adres.',
    addSubmit: 'Toevoegen',
    added: 'Toegevoegd. Wissel om het profiel in te vullen.',
    back: 'Terug',
    backTo: 'Terug naar {{name}}',
    move: 'Eigen e-mailadres geven',
    moveIntro:
      '{{name}} krijgt een eigen account en houdt alles. Met dit account kun je dat profiel daarna niet meer openen.',
    sharedPassword: 'Wachtwoord van het gedeelde account',
    admin: {
      title: 'Dit is een beheerder',
      intro:
        'Een beheerder kan alle leden van de club zien en wijzigen. Laat daarom eerst zien dat dit account van jou is.',
      submit: 'Doorgaan',
    },
    moved: '{{name}} logt nu in met {{email}}',
    remove: {
      label: 'Verwijderen',
      question: '{{name}} uit Clubmatch verwijderen?',
      effect:
        'Het profiel en de berichtteksten worden gewist, komende wedstrijden vervallen en de ratings gaan verloren. Dit kun je niet terugdraaien. De anderen op dit account blijven.',
    },
  },
  forgot: {
    title: 'Wachtwoord vergeten?',
    intro: 'We mailen je een link waarmee je een nieuw wachtwoord kiest.',
    send: 'Stuur de link',
    sent: 'Kijk in je mail',
    sentHint: 'Als er een account is met {{email}}, is er een link onderweg. Kijk ook bij je spam.',
    noMail: 'Deze server kan geen e-mail versturen',
    noMailHint: 'Vraag het je club. De serverbeheerder kan je een herstellink geven.',
    back: 'Terug naar inloggen',
  },
  reset: {
    title: 'Nieuw wachtwoord',
    intro: 'Met een nieuw wachtwoord word je op je andere apparaten uitgelogd.',
    save: 'Opslaan en inloggen',
    done: 'Je wachtwoord is gewijzigd',
    again: 'Vraag een nieuwe link aan',
  },
  account: { title: 'Account', hint: 'E-mailadres, wachtwoord, apparaten en je gegevens' },
  currentPassword: 'Huidig wachtwoord',
  addPassword: 'Wachtwoord instellen',
  noPassword: 'Je logt in met een code per mail',
  changePassword: 'Wachtwoord wijzigen',
  changeEmail: {
    title: 'E-mailadres wijzigen',
    label: 'Nieuw e-mailadres',
    hint: 'Controleer het goed: je logt ermee in, en een herstellink gaat erheen.',
    done: 'Je logt nu in met {{email}}',
  },
  signIns: {
    title: 'Waar je bent ingelogd',
    app: 'Telefoonapp',
    browser: 'Browser',
    here: 'Dit apparaat',
    since: 'Sinds {{when}}',
    used: 'Laatst gebruikt {{when}}',
    endOne: 'Uitloggen op {{name}}?',
    endOthers: 'Overal anders uitloggen',
    endOthersQuestion: 'Op alle andere apparaten uitloggen?',
    effect: 'Herken je een apparaat niet, wijzig dan ook je wachtwoord.',
  },
  download: {
    title: 'Mijn gegevens downloaden',
    hint: 'Eén JSON-bestand, voor al je clubs',
    failed: 'Het bestand kon niet worden opgeslagen',
  },
  deletion: {
    title: 'Account verwijderen',
    goes: 'Wat verdwijnt',
    goesText:
      'Je inloggegevens, profiel, foto, tijden, oproepen en berichtteksten, bij al je clubs en van iedereen die het account deelt. Je duo’s, uitdagingen en komende wedstrijden vervallen.',
    stays: 'Wat blijft',
    staysText:
      'Wedstrijden die je speelde, als "Oud-lid". De club houdt de ledenlijst, met een eventuele schorsing, blokkade of open melding. Je nummer kan opnieuw worden aangemeld.',
    passwordHint: 'Om zeker te weten dat jij het bent',
    submit: 'Verwijder mijn account',
    question: 'Je account voorgoed verwijderen?',
    final: 'Het account van {{email}} en de ratings ervan zijn niet terug te halen.',
    household: 'Hiermee verwijder je iedereen op dit account: {{names}}.',
    onlyOne: 'Eén lid verwijderen',
    successor: 'Kies een opvolger',
    done: 'Je account is verwijderd',
  },
  clubs: {
    title: 'Gezin en clubs',
    waiting: '{{count}} nieuw',
    current: 'In gebruik',
    standing: {
      open: 'Je nummer staat op de lijst van deze club.',
      needs_code: 'Je nummer staat op de lijst van deze club. Je hebt een aanmeldcode nodig.',
      taken:
        'Een ander account heeft je nummer hier aangemeld. Vraag deze club om het vrij te geven.',
      inactive: 'Je lidmaatschap is hier niet actief. Klopt dat niet, vraag het dan aan deze club.',
    },
    apart:
      'Elk gezinslid heeft per club een eigen profiel, agenda en ranglijst. Dit apparaat krijgt alle meldingen. Wil je het profiel weghalen dat in gebruik is, wissel dan eerst.',
    another:
      'Speel je ook bij een andere club? Die staat hier zodra de club Clubmatch gebruikt en je nummer, {{number}}, op de lijst heeft.',
    join: 'Aanmelden',
    joined: 'Je kunt nu wisselen naar {{club}}',
    switch: 'Wisselen',
    switched: 'Je bent nu {{name}} bij {{club}}',
    unsent: 'Je kunt wisselen zodra je berichten en wijzigingen zijn verstuurd.',
    leave: {
      label: 'Verlaten',
      question: '{{name}} verlaten in Clubmatch?',
      effect:
        'Je profiel en berichtteksten daar worden gewist, je komende wedstrijden vervallen en je ratings gaan verloren. Dit kun je niet terugdraaien. Je zegt er je lidmaatschap van de club zelf niet mee op.',
    },
  },
  refusals: {
    wrong_credentials: 'Onjuist e-mailadres of wachtwoord',
    number_not_found: 'Nummer niet gevonden bij een aangesloten club',
    number_registered: 'Nummer is al geregistreerd',
    club_not_chosen:
      'Dit nummer staat bij meer clubs op de lijst. Probeer het opnieuw en kies er een.',
    wrong_claim_code: 'Deze code klopt niet of is verlopen',
    email_taken:
      'Dit adres heeft al een account. Vul het wachtwoord ervan in om dit nummer toe te voegen, bijvoorbeeld voor je partner of kind.',
    cannot_mail: 'Hiervoor kan geen e-mail worden verstuurd. Vraag je club om hulp.',
    wrong_password: 'Dit is niet je huidige wachtwoord of code',
    admin_needs_password:
      'Een clubbeheerder gebruikt dit account, dus hiervoor is het wachtwoord of een code nodig',
    password_needed: 'Kies een wachtwoord: deze server kan je geen code mailen',
    email_in_use: 'Een ander account heeft dit adres al',
    club_in_use: 'Wissel eerst naar een ander lid of een andere club',
    unconfirmed: 'Je club moet nog bevestigen dat je lid bent',
    wrong_invitation: 'Deze uitnodigingslink is niet meer geldig. Vraag je club om de nieuwe.',
    only_member: 'Niemand anders gebruikt dit account. Wijzig gewoon het e-mailadres.',
    successor_needed:
      'Je bent de enige beheerder van {{club}}. Maak eerst een ander lid beheerder.',
    reset_link_expired: 'Deze link is verlopen of al gebruikt',
  },
};
