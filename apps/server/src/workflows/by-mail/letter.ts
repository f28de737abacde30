/** One mail for a member's waiting notices, with a card for each subject as it stands now. */
import type { View } from '../../features/notifications/mail/answer-page';
import { issueLink } from '../../features/notifications/mail/links';
import {
  type Recipient,
  appPath,
  sharesAddress,
} from '../../features/notifications/mail/recipients';
import { mailWords } from '../../features/notifications/mail/words';
import type { Subject } from '../../features/notifications/notice-types';
import { type WordedNotice, shorten } from '../../features/notifications/wording';
import { type LetterCard, writeMail } from '../../platform/mail/layout';
import type { Mail } from '../../platform/mail/mailer';
import { nothingIfRefused } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { hasAnswerPage, readerFor, viewOf } from './views';

const MOST_CARDS = 12;
const MOST_LINES = 5;
const LONGEST_HEADLINE = 100;

type Addressee = Recipient & { address: string };

/** The notices about one subject, oldest first. */
interface Topic {
  notices: WordedNotice[];
  latest: WordedNotice;
  subject?: Subject;
  view?: View;
}

/**
 * The end of a plan comes first, and then what needs an answer. A question that is no longer open
 * is left out.
 */
async function topicsOf(services: Services, to: Addressee, notices: WordedNotice[]) {
  const groups = new Map<string, WordedNotice[]>();
  for (const notice of notices) {
    const key = notice.subjectId ?? notice.type.name;
    groups.set(key, [...(groups.get(key) ?? []), notice]);
  }
  const topics: Topic[] = [];
  for (const group of groups.values()) {
    const { subjectKind: kind, subjectId: id } = group[0] ?? {};
    const subject = kind && id ? { kind, id } : undefined;
    const view = subject && (await viewOf(services, to, subject));
    const isAnswered = subject && hasAnswerPage(subject) && !view?.awaitsAnswer;
    // Of two notices of one type, such as a score and its correction, only the later one holds.
    const current = group.filter(
      ({ type }, index) =>
        !(type.needsAnswer && isAnswered) &&
        (type.outsideInbox ?? !group.slice(index + 1).some((later) => later.type === type)),
    );
    const latest = current.at(-1);
    if (latest) topics.push({ notices: current, latest, subject, view });
  }
  const urgency = ({ notices }: Topic) =>
    Math.max(...notices.map(({ type }) => (type.endsPlan ? 2 : type.needsAnswer ? 1 : 0)));
  return topics.sort((one, other) => urgency(other) - urgency(one));
}

const sentence = ({ title, body }: WordedNotice) =>
  `${title}${/[.?!]$/.test(title) ? '' : ':'} ${body}`;

/** A subject line that is too long loses its last sentences, before it is cut short. */
function headlineOf(notice: WordedNotice): string {
  const whole = sentence(notice);
  const lastEnd = whole.lastIndexOf('. ', LONGEST_HEADLINE - 1);
  const isCut = whole.length > LONGEST_HEADLINE && lastEnd > LONGEST_HEADLINE / 2;
  return isCut ? whole.slice(0, lastEnd + 1) : shorten(whole, LONGEST_HEADLINE);
}

async function cardOf(services: Services, to: Addressee, topic: Topic): Promise<LetterCard> {
  const { notices, latest, subject, view } = topic;
  const { answer, view: look, openApp, what } = mailWords[to.language];
  const { title, path } = latest;
  const lines = notices.slice(-MOST_LINES);
  const paragraphs = lines.map((notice) =>
    lines.every((line) => line.title === title) ? notice.body : sentence(notice),
  );
  if (!view)
    return {
      title,
      paragraphs,
      button: { label: openApp, url: services.settings.publicUrl + appPath(to, path) },
    };
  const url = await issueLink(services, to, 'answer', subject);
  const button = { label: view.awaitsAnswer ? answer : look, url };
  return { title, paragraphs, facts: [[what, view.title], ...view.facts], button };
}

/** Also for a match that is off: its file then takes the event out of the reader's calendar. */
async function calendarFiles(services: Services, to: Addressee, topics: Topic[]) {
  const files = [];
  for (const id of new Set(topics.flatMap(({ view }) => view?.matchId ?? []))) {
    const event = await readerFor(services, to).api.calendar.event({ id }).catch(nothingIfRefused);
    if (!event) continue;
    const filename = `clubmatch-${event.start.slice(0, 16).replaceAll(/\D/g, '-')}.ics`;
    files.push({ filename, content: event.file, contentType: 'text/calendar; charset=utf-8' });
  }
  return files;
}

/** Nothing if none of the notices is still worth a mail. */
export async function composeLetter(
  services: Services,
  to: Addressee,
  notices: WordedNotice[],
): Promise<Mail | undefined> {
  const { language, name, clubName } = to;
  const words = mailWords[language];
  const topics = await topicsOf(services, to, notices);
  const [first] = topics;
  if (!first) return undefined;

  const shown = topics.slice(0, MOST_CARDS);
  const cards: LetterCard[] = [];
  for (const topic of shown) cards.push(await cardOf(services, to, topic));
  const firstWithLink = cards.find(({ facts }) => facts);
  if (firstWithLink) firstWithLink.note = words.noSignIn;
  if (topics.length > shown.length)
    cards.push({
      paragraphs: [words.leftOut(topics.length - shown.length)],
      button: { label: words.openApp, url: services.settings.publicUrl + appPath(to, '/inbox') },
    });

  const [firstName] = name.split(' ');
  const headline = headlineOf(first.latest);
  const more = topics.length > 1 ? words.andMore(topics.length - 1) : '';
  const whose = (await sharesAddress(services, to)) ? ` · ${words.forName(name)}` : '';
  const mail = writeMail({
    language,
    clubName,
    cards,
    subject: headline + more + whose,
    greeting: words.greeting(firstName ?? name),
    reason: words.reason(name, clubName),
    unsubscribe: { label: words.unsubscribe, url: await issueLink(services, to, 'unsubscribe') },
  });
  return { ...mail, attachments: await calendarFiles(services, to, shown) };
}
