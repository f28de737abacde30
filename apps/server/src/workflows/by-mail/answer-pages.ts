/**
 * The page behind a mail's button. Opening it changes nothing; its buttons run the app's own
 * routes.
 */
import { MOST_MARKED_READ } from '@clubmatch/domain/notices';
import type { FastifyInstance } from 'fastify';
import { mountNeverAgain } from '../../features/invitations/never-again';
import type { Choice, View } from '../../features/notifications/mail/answer-page';
import { openLink } from '../../features/notifications/mail/links';
import { mountProving } from '../../features/notifications/mail/proving';
import { appPath, findRecipient } from '../../features/notifications/mail/recipients';
import { mountUnsubscribing } from '../../features/notifications/mail/unsubscribing';
import { mailWords } from '../../features/notifications/mail/words';
import { html } from '../../platform/pages/html';
import {
  type Page,
  banner,
  choiceButtons,
  factsCard,
  linkButton,
} from '../../platform/pages/layout';
import { mountPage, pagePath } from '../../platform/pages/mount';
import { Refusal, notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { mountJoinPage } from './join-page';
import { readerFor, viewOf } from './views';

const calendarPath = (token: string) => `${pagePath('answer', token)}/clubmatch.ics`;

async function open(services: Services, token: string) {
  const link = await openLink(services, 'answer', token);
  const recipient = await findRecipient(services, link);
  const { subjectKind: kind, subjectId: id } = link;
  if (!recipient || !link.wasSentTo(recipient.address) || !kind || !id) throw notFound();
  const subject = { kind, id };
  const view = await viewOf(services, recipient, subject);
  if (!view) throw notFound();
  return { token, recipient, subject, view };
}

type Opened = Awaited<ReturnType<typeof open>>;

function pageOf({ token, recipient, subject }: Opened, view: View, warning?: string): Page {
  const { language, name, clubName } = recipient;
  const { forMember, addToCalendar, openApp } = mailWords[language];
  const { title, state, facts, choices, matchId, path = `/${subject.kind}/${subject.id}` } = view;
  return {
    language,
    title,
    overline: forMember(name, clubName),
    body: html`${warning && banner('caution', warning)}
    ${state && banner(view.isOff ? 'caution' : 'good', state)}
    ${facts.length > 0 && factsCard(facts)} ${choices.length > 0 && choiceButtons(choices)}
    ${matchId && !view.isOff && linkButton(addToCalendar, calendarPath(token))}
    ${linkButton(openApp, appPath(recipient, path))}`,
  };
}

const sure = ({ key }: Choice) => `${key}, sure`;

function questionPage(opened: Opened, choice: Choice): Page {
  const { token, recipient, view } = opened;
  const { yes, back } = mailWords[recipient.language];
  const body = html`${banner('caution', choice.ask ?? '')} ${factsCard(view.facts)}
  ${choiceButtons([{ key: sure(choice), label: yes }])}
  ${linkButton(back, pagePath('answer', token), 'secondary')}`;
  return { ...pageOf(opened, view), body };
}

/** Whoever answers has seen how the subject stands, so its notices are no longer new in the app. */
async function markSeen(services: Services, { recipient, subject }: Opened): Promise<void> {
  const { notifications } = readerFor(services, recipient).api;
  const { items } = await notifications.unread({});
  const ids = items.filter(({ subjectId }) => subjectId === subject.id).map(({ id }) => id);
  if (ids.length > 0) await notifications.markRead({ ids: ids.slice(0, MOST_MARKED_READ) });
}

/**
 * Only what the page offers at this moment can be chosen, so a link answers nothing but its
 * subject.
 */
async function answer(services: Services, opened: Opened, key: string): Promise<Page> {
  const { recipient, subject, view } = opened;
  const words = mailWords[recipient.language];
  const choice = view.choices.find((offered) => [offered.key, sure(offered)].includes(key));
  if (!choice) return pageOf(opened, view, words.changed);
  if (choice.ask && key !== sure(choice)) return questionPage(opened, choice);
  await markSeen(services, opened);
  const warning = await choice.act().then(
    () => undefined,
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return words.refusals[error.code] ?? words.refused;
    },
  );
  const after = await viewOf(services, recipient, subject);
  const done = warning ? undefined : choice.done;
  if (after) return pageOf(opened, { ...after, state: done ?? after.state }, warning);
  const state = warning ? undefined : (done ?? words.saved);
  return pageOf(opened, { ...view, state, facts: [], choices: [] }, warning);
}

/** Every page that a mail links to. */
export function mountMailPages(app: FastifyInstance, services: Services): void {
  mountUnsubscribing(app, services);
  mountProving(app, services);
  mountJoinPage(app, services);
  mountNeverAgain(app, services);
  mountPage(app, 'answer', {
    async show(token) {
      const opened = await open(services, token);
      return pageOf(opened, opened.view);
    },
    submit: async (token, form) =>
      answer(services, await open(services, token), form.get('choice') ?? ''),
  });
  app.get<{ Params: { token: string } }>(calendarPath(':token'), async ({ params }, reply) => {
    const { recipient, view } = await open(services, params.token);
    if (!view.matchId) throw notFound();
    const { file } = await readerFor(services, recipient).api.calendar.event({ id: view.matchId });
    return reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(file);
  });
}
