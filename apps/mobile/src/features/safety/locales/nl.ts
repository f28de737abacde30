import type { en } from './en';
import { privacy, rules } from './pages.nl';

export const nl: typeof en = {
  title: 'Privacy en veiligheid',
  rules,
  privacy,
  menu: 'Melden of blokkeren',
  copyMessage: 'Dit bericht kopiëren',
  hide: {
    label: 'Verberg mij in Zoeken',
    hint: 'Je wordt niet aan clubgenoten voorgesteld. Je kunt wel zelf uitdagen.',
    note: 'Je bent verborgen in Zoeken',
    undo: 'Toon mij',
  },
  offRanking: {
    label: 'Laat mij uit de ranglijst en de feed',
    hint: 'Clubgenoten zien je rating en je uitslagen niet. Je vindt nog steeds spelers van jouw niveau.',
    note: 'Je staat niet in de ranglijst en de feed',
    undo: 'Doe mee',
  },
  block: {
    label: 'Blokkeren',
    question: '{{name}} blokkeren?',
    effect:
      'Jullie zien elkaar niet meer, en de ander hoort niet waarom. Jullie uitdagingen, komende wedstrijden en duo’s vervallen. Jullie chats verdwijnen, dus wil je een bericht melden, doe dat dan eerst.',
    done: '{{name}} is geblokkeerd',
  },
  unblock: {
    label: 'Deblokkeren',
    question: '{{name}} deblokkeren?',
    effect: 'Jullie kunnen elkaar weer vinden, uitdagen en berichten sturen.',
  },
  blocked: {
    title: 'Geblokkeerde leden',
    intro: 'Jij en deze leden zien elkaar niet. Ze hebben er geen bericht van gehad.',
    none: 'Je hebt niemand geblokkeerd',
    noneHint:
      'Je blokkeert iemand via de drie puntjes op de pagina van het lid, bij een oproep of in jullie chat.',
  },
  reasons: {
    harassment: 'Lastigvallen',
    offensive: 'Kwetsend',
    spam: 'Spam',
    impersonation: 'Valse identiteit',
    other: 'Iets anders',
  },
  report: {
    of: { member: 'Dit lid melden', message: 'Dit bericht melden', post: 'Deze oproep melden' },
    intro: 'Dit gaat met jouw naam naar de beheerders van de club. {{name}} krijgt geen bericht.',
    why: 'Wat is er mis?',
    chooseReason: 'Kies een reden',
    note: 'Wat is er gebeurd? (niet verplicht)',
    alsoBlock: '{{name}} ook blokkeren',
    alsoBlockHint: 'Jullie chats, afspraken en duo’s vervallen dan',
    send: 'Melding versturen',
    sent: 'Je melding is naar de beheerders gestuurd',
    sentAndBlocked: 'Gemeld en geblokkeerd',
  },
  queue: {
    open_one: '1 open melding',
    open_other: '{{count}} open meldingen',
    none: 'Geen open meldingen',
    noneHint: 'Als iemand een lid, bericht of oproep meldt, zie je dat hier.',
    by: 'Gemeld door {{name}} · {{when}}',
    quoted: { member: 'Naam in de app', message: 'Chatbericht', post: 'Oproep op het partnerbord' },
    remove: {
      member: 'Foto verwijderen en naam terugzetten',
      message: 'Bericht verwijderen',
      post: 'Oproep verwijderen',
    },
    suspend: 'Lid schorsen',
    close: 'Sluiten zonder actie',
    actAndClose: 'Uitvoeren en sluiten',
    question: 'Melding over {{name}} sluiten?',
    removeEffect: 'Het gemelde wordt voorgoed verwijderd.',
    closeEffect: 'De melding wordt gewist, en in het logboek staat wat je hebt besloten.',
  },
  junior: {
    title: 'Eerst een ja van je ouder of voogd',
    explanation:
      'Je bent jonger dan {{age}}, dus jij en je clubgenoten zien elkaar nog niet. Vraag je ouder of voogd om aan {{club}} door te geven met wie je mag spelen: andere junioren, of iedereen.',
    meanwhile: 'Je kunt al wel invullen wanneer je kunt',
  },
  consent: {
    title: 'Toestemming van ouder',
    intro: 'Dit lid is jonger dan {{age}}. Met wie mag het van de ouder of voogd spelen?',
    for: { nobody: 'Niemand', juniors: 'Andere junioren', everyone: 'Iedereen' },
    own: {
      nobody: 'Nog niet gegeven, dus je ziet geen clubgenoten',
      juniors: 'Je kunt alleen met andere junioren spelen',
      everyone: 'Je kunt met iedereen op de club spelen',
    },
    question: {
      nobody: 'Toestemming voor {{name}} intrekken?',
      juniors: 'Mag {{name}} alleen met andere junioren spelen?',
      everyone: 'Mag {{name}} met iedereen spelen, ook met volwassenen?',
    },
    widening:
      'Ze kunnen elkaar dan vinden, uitdagen en berichten sturen. Leg dit alleen vast als een ouder of voogd het aan de club heeft doorgegeven.',
    narrowing: 'Uitdagingen, komende wedstrijden en duo’s met wie niet meer mag, vervallen.',
    record: 'Vastleggen',
  },
  refusals: {
    own_suspension: 'Je kunt jezelf niet schorsen',
    not_a_junior: 'Volgens de geboortedatum op de lijst is dit lid geen junior',
  },
};
