import type { en } from './en';

export const nl: typeof en = {
  languages: { nl: 'Nederlands', en: 'English' },
  mailing: {
    title: 'Uitnodigen per mail',
    hint: 'Een persoonlijke link voor iedereen op je lijst',
    noMail:
      'Met e-mail krijgt iedereen op je lijst een persoonlijke link en is aanmelden één scherm. Leden kunnen dan ook een clubgenoot op naam uitnodigen. Vraag de serverbeheerder om SMTP_URL in te stellen.',
    useLink: 'Gebruik de link of QR-code',
    preview: 'De uitnodiging',
    note: 'Je eigen woorden (niet verplicht)',
    personalLink: 'Ieders persoonlijke link',
    test: 'Stuur mezelf een test',
    tested: 'De test is onderweg',
    send_one: '1 lid uitnodigen',
    send_other: '{{count}} leden uitnodigen',
    start: 'Begin met versturen',
    started: 'Het versturen begint binnen een minuut',
    pace_one:
      'Er gaan tot {{perHour}} mails per uur uit, dus dit duurt hooguit een uur. Je kunt de app sluiten.',
    pace_other:
      'Er gaan tot {{perHour}} mails per uur uit, dus dit duurt ongeveer {{count}} uur. Je kunt de app sluiten.',
    nobody: 'Er staat niemand meer op de lijst om uit te nodigen.',
    leftOut: 'Overgeslagen: {{list}}.',
    juniors_one: '1 junior',
    juniors_other: '{{count}} junioren',
    withoutAddress: '{{count}} zonder e-mailadres',
    neverAgain: '{{count}} met "nooit meer"',
  },
  progress: {
    sending: 'Bezig met versturen: nog {{count}}',
    done: 'Het versturen is klaar',
    counts: '{{sent}} verstuurd · {{joined}} aangemeld · {{undelivered}} niet bezorgd',
    cancel: 'Stop met versturen',
    remind_one: '1 lid herinneren',
    remind_other: '{{count}} leden herinneren',
    remindOnce: 'Wie zich nog niet heeft aangemeld krijgt één herinnering, en daarna niets meer.',
    remindLater: 'Wie zich na {{days}} dagen niet heeft aangemeld, kun je één keer herinneren.',
    undelivered: 'Niet bezorgd',
    why: {
      refused: 'Dit adres is geweigerd. Verbeter het, dan kun je opnieuw uitnodigen.',
      failed: 'De mailserver haperde. Je kunt het opnieuw versturen.',
      unsure: 'De mailserver gaf geen antwoord, dus misschien is de mail aangekomen.',
    },
  },
  byName: {
    setting: 'Mogen leden clubgenoten op naam uitnodigen?',
    explanation:
      'Een lid typt een naam, en Clubmatch mailt diegene een uitnodiging om te spelen. Leden kunnen zo zien dat een volwassene op de ledenlijst staat. Een adres of de lijst zelf zien ze nooit.',
    on: 'Ja, dat mag',
    off: 'Nee',
    offer: 'Nodig iemand uit die nog niet meedoet',
    title: 'Uitnodigen op naam',
    challengeIntro:
      'Daag een clubgenoot uit die Clubmatch nog niet gebruikt. Die krijgt een mail met je naam en momenten, en is bij een ja meteen aangemeld.',
    gameIntro:
      'Je clubgenoot krijgt een mail met je naam en de tijd, en is bij een ja meteen aangemeld. Tot dan blijft de plek open voor anderen.',
    gameFirst: 'Zet eerst een potje open, en nodig daar iemand voor uit',
    name: 'Naam van je clubgenoot',
    search: 'Zoek op de ledenlijst',
    tooMany: 'Dat past bij te veel mensen. Typ meer van de naam.',
    notFound:
      'Niemand met die naam kan worden uitgenodigd. Misschien doet diegene al mee, of heeft de club geen adres.',
    addMoment: 'Moment toevoegen',
    send: 'Uitnodiging sturen',
    sent: '{{name}} krijgt een mail',
    sentTitle: 'Uitgenodigd per mail',
    declined: 'Kan niet',
    withdraw: 'Intrekken',
  },
  nearlyEmpty: {
    title_one: 'Je bent hier de eerste',
    title_other: 'Er doen pas {{count}} leden mee',
    hint: 'Hoe meer clubgenoten meedoen, hoe vaker je kunt spelen.',
    invite: 'Clubgenoten uitnodigen',
    setUpHint: 'Zet je ledenlijst en banen erin, en nodig daarna je leden uit.',
  },
  refusals: {
    own_address_unproved: 'Bevestig eerst je eigen e-mailadres, onder Profiel en Meldingen.',
    inviting_off: 'Uitnodigen op naam kan voor jou niet bij deze club',
    not_invitable: 'Deze persoon kun je niet op naam uitnodigen. Stuur zelf een link.',
    already_invited: 'Deze persoon is hiervoor al uitgenodigd',
    invited_too_often:
      'Deze persoon kreeg laatst al een paar uitnodigingen. Probeer het een andere week.',
  },
};
