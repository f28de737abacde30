import type * as en from './pages.en';

export const rules: typeof en.rules = {
  title: 'Huisregels',
  motto: 'Gedraag je hier zoals op de club',
  each: {
    respect: {
      title: 'Behandel iedereen met respect',
      text: 'Lastigvallen, dreigen, discriminatie en seksuele of kwetsende inhoud worden niet getolereerd. Nee is nee, ook op een uitdaging.',
    },
    yourself: {
      title: 'Wees jezelf',
      text: 'Gebruik je eigen bondsnummer, en een naam en foto waaraan clubgenoten je herkennen.',
    },
    turnUp: {
      title: 'Kom opdagen, of zeg op tijd af',
      text: 'Anderen houden dat uur voor je vrij.',
    },
    fair: {
      title: 'Geef de echte uitslag door',
      text: 'Betwist een uitslag alleen als die niet klopt.',
    },
    purpose: {
      title: 'Houd het bij spelen',
      text: 'Maak geen reclame, en stuur geen gegevens of berichten van anderen door.',
    },
    juniors: {
      title: 'Denk om de junioren',
      text: 'Leden onder de {{age}} doen mee met toestemming van een ouder of voogd. Schrijf hun niets wat die ouder niet mag lezen.',
    },
  },
  broken: 'Als iemand zich er niet aan houdt',
  brokenText:
    'Meld of blokkeer het lid via de drie puntjes op zijn of haar pagina, bij de oproep of in jullie chat. De beheerders van de club kunnen het gemelde verwijderen en het lid schorsen. Is er iemand in gevaar, bel dan het alarmnummer.',
};

export const privacy: typeof en.privacy = {
  title: 'Privacy',
  motto: 'Je gegevens zijn er om op je club te kunnen spelen',
  intro: 'Clubmatch heeft geen reclame en geen trackers. De enige cookie houdt je ingelogd.',
  what: 'Wat er wordt bewaard, en hoe lang',
  stored: {
    list: {
      title: 'De ledenlijst van de club',
      text: 'Je naam en bondsnummer, en je e-mailadres, geboortedatum, einddatum, geslacht en speelsterktes als de club die heeft ingevuld. Of je actief, beheerder of geschorst bent, blokkades tegen jou en een hash van een adres dat je aanmeldcode weigerde horen bij deze vermelding.',
      kept: 'De eigen administratie van de club. Die blijft als je je account verwijdert, behalve het geslacht en de speelsterktes.',
    },
    account: {
      title: 'Je account',
      text: 'Je e-mailadres, een hash van je wachtwoord, van je agendalink en van links en codes die je kreeg, hoe je adres en nummer zijn bevestigd, welk lid je het laatst gebruikte, en wanneer je je aanmeldde en de huisregels accepteerde. Wie een account deelt, kan bij alle leden ervan.',
      kept: 'Tot je het verwijdert, of {{accountWithoutClub}} dagen nadat je laatste club je nummer heeft vrijgegeven of je aanmelding niet heeft bevestigd.',
    },
    profile: {
      title: 'Je profiel',
      text: 'Je naam, foto, sporten, niveaus, speelsterktes, geslacht als je dat opgeeft, tijden, oproepen, schouderklopjes, favorieten, blokkades en instellingen, en bij een junior de toestemming van de ouder. Bij een blokkade staat de naam die de ander toen had.',
      kept: 'Tot je account wordt verwijderd. Een uitzondering op je tijden verdwijnt {{availabilityException}} dagen na de laatste datum.',
    },
    play: {
      title: 'Wat je speelde',
      text: 'Uitdagingen, potjes met hun wachtlijst, duo’s, wedstrijden, wie de baan reserveerde, uitslagen en ratings, je opmerkingen en redenen om te betwisten, en de namen en niveaus van gasten die je meeneemt.',
      kept: 'Dit is ook de geschiedenis van je tegenstanders, dus het blijft. Na verwijdering staat er "Oud-lid", zonder je opmerkingen en de namen van je gasten.',
    },
    groups: {
      title: 'Je groepen',
      text: 'Welke groepen je begon en in welke je zit, je rol, en je antwoord per datum. De anderen in een groep zien dat antwoord, ook als het een vakantie of een andere wedstrijd is, en hoe vaak je speelde en oversloeg.',
      kept: 'Je rol tot je de groep verlaat, en je antwoorden tot je account is verwijderd. De naam van een groep blijft bij de groep.',
    },
    evenings: {
      title: 'Clubavonden',
      text: 'Voor welke avonden je je opgaf en incheckte, wie je als vaste partner vroeg, met wie je speelde, je scores, en of je organisator bent. Op de avond zelf kan een scherm in het clubhuis je korte naam tonen aan iedereen met de link.',
      kept: 'Rondes en scores blijven. Na verwijdering staat er "Oud-lid".',
    },
    messages: {
      title: 'Chatberichten',
      text: 'Wat je schreef en wanneer, ook in privéberichten en groepschats, en tot waar je hebt gelezen.',
      kept: 'De tekst wordt na {{messages}} dagen gewist, of als je account wordt verwijderd.',
    },
    notices: {
      title: 'Je inbox en mails',
      text: 'Wat je te horen kreeg en wanneer je het las, de mededelingen van de club, een hash van elke link die je is gemaild en het adres waar die heen ging, mails die nog weg moeten, wanneer je laatste mails zijn verstuurd en of je adres er een weigerde. Mails bevatten geen trackers.',
      kept: '{{notices}} dagen, of tot je account is verwijderd. Een mededeling verdwijnt {{notices}} dagen na de laatste dag in de Feed.',
    },
    invitations: {
      title: 'Uitnodigingen per mail',
      text: 'Of de uitnodiging van de club je heeft bereikt, welke clubgenoot je heeft gevraagd om te spelen, wanneer en met welk bericht, en een hash van elke link. Als je club dat toestaat, ziet een volwassen lid dat je naam typt dat je op de lijst staat, en nooit je adres.',
      kept: 'Links en uitnodigingen om te spelen: {{notices}} dagen. De uitnodiging van de club: zolang je op de lijst staat. Zeg je "nooit meer", dan blijft een hash van je adres bewaard, zodat dat blijft gelden.',
    },
    fingerprints: {
      title: 'Controlecodes van wat je verstuurde',
      text: 'Een hash van elke uitdaging, elk potje, elke uitslag en wat je verder verstuurde, met het tijdstip. Zo telt twee keer versturen maar één keer.',
      kept: '{{messages}} dagen, of tot je account is verwijderd.',
    },
    signIns: {
      title: 'Waar je bent ingelogd',
      text: 'Het soort browser, wanneer die is gebruikt, een hash van de sleutel die je ingelogd houdt, en het adres voor meldingen. Om raden tegen te gaan worden pogingen geteld onder een hash van het netwerkadres of e-mailadres.',
      kept: 'Tot je uitlogt, of {{signIn}} dagen na het laatste gebruik. Verlopen tellingen worden dagelijks gewist.',
    },
    reports: {
      title: 'Meldingen bij de beheerders',
      text: 'Wie wie heeft gemeld en waarom, met een kopie van de naam, het bericht of de oproep.',
      kept: 'Tot een beheerder de melding sluit, ook als er eerder een account wordt verwijderd.',
    },
    log: {
      title: 'Het logboek',
      text: 'Wat beheerders wijzigden, met de naam en het nummer waar het om gaat. Bij een import ook wat die aan je vermelding op de lijst veranderde; dat verdwijnt als je je account verwijdert.',
      kept: '{{adminLog}} dagen.',
    },
    bookings: {
      title: 'De reserveringen van de club',
      text: 'Welke baan wanneer is gereserveerd, en de opmerking die een beheerder erbij typt. De namen uit een bestand of koppeling worden er niet bij bewaard.',
      kept: 'De eigen administratie van de club, tot een beheerder ze verwijdert.',
    },
    interest: {
      title: 'Aanvragen voor een nieuwe club',
      text: 'De club, de plaats en het e-mailadres die je invult als je club nog niet meedoet.',
      kept: '{{interestRequest}} dagen.',
    },
    backups: {
      title: 'Back-ups',
      text: 'Kopieën van dit alles, waarin verwijderde gegevens nog een tijd blijven staan.',
      kept: 'De dagelijkse, wekelijkse en maandelijkse back-ups van Clubmatch zelf: tot {{backup}} dagen. De serverbeheerder kan er meer bewaren; je club kan navragen hoe lang.',
    },
  },
  who: 'Wie het ziet',
  readers: {
    clubmates: {
      title: 'Clubgenoten',
      text: 'Je naam, foto, niveau, rating, uitslagen en oproepen, de potjes en avonden waaraan je meedoet, en de uren waarop jullie allebei kunnen, nooit je hele week. Andere clubs zien niets. Leden onder de {{age}} zijn alleen zichtbaar met toestemming van een ouder of voogd.',
    },
    admins: {
      title: 'De beheerders van je club',
      text: 'Ook de ledenlijst, betwiste uitslagen en meldingen. Van je chats zien ze alleen een bericht dat wordt gemeld.',
    },
    operator: {
      title: 'De serverbeheerder',
      text: 'Die beheert de database voor je club, en kan dus bij alles wat erin staat. Chats zijn niet end-to-end versleuteld.',
    },
    services: {
      title: 'Andere diensten',
      text: 'Als je meldingen toestaat, gaat de tekst via Expo en Apple of Google, of versleuteld via de pushdienst van je browser. E-mail gaat via een mailprovider. Koppel je een agenda, dan ziet de aanbieder daarvan je wedstrijden en clubavonden.',
    },
    device: {
      title: 'Dit apparaat',
      text: 'Om offline te werken bewaart de app dat je bent ingelogd, je profiel, elk tabblad, je afspraken en laatste chats, en wat je hebt getypt of nog niet hebt verstuurd. Uitloggen wist dat allemaal. De taal en sport die je koos blijven staan, en ook bestanden die je hebt gedownload.',
    },
  },
  rights: 'Jij beslist',
  rightsText:
    'In Profiel kun je je profiel wijzigen, je verbergen in Zoeken, uit de ranglijst en de Feed blijven, je gegevens downloaden en je account verwijderen. Kun je niet inloggen, kies dan hieronder "Account verwijderen". Voor de ledenlijst en andere vragen kun je bij je club terecht.',
};
