import type { FastifyInstance } from 'fastify';
import { inSystem } from '../../../platform/database/scopes';
import { html } from '../../../platform/pages/html';
import { type Page, choiceButtons } from '../../../platform/pages/layout';
import { mountPage } from '../../../platform/pages/mount';
import { notFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { openLink } from './links';
import { savePreference } from './preferences';
import { findRecipient } from './recipients';
import { mailWords } from './words';

async function recipientAt(services: Services, token: string) {
  const link = await openLink(services, 'unsubscribe', token);
  const recipient = await findRecipient(services, link);
  if (!recipient || !link.wasSentTo(recipient.address)) throw notFound();
  return recipient;
}

async function unsubscribePage(services: Services, token: string): Promise<Page> {
  const { language, name, clubName, stopped, kinds } = await recipientAt(services, token);
  const { stop, unsubscribe, forMember } = mailWords[language];
  const isDone = stopped && kinds.length === 0;
  const button = isDone
    ? ({ key: 'resume', label: stop.undo, look: 'secondary' } as const)
    : { key: 'stop', label: unsubscribe };
  return {
    language,
    overline: forMember(name, clubName),
    title: isDone ? stop.doneTitle : stop.title,
    body: html`<p>${isDone ? stop.doneText : stop.text}</p>
      ${choiceButtons([button])}`,
  };
}

/** Any POST but the page's own "Mail me again" unsubscribes, so a mail reader's one click does too. */
export const mountUnsubscribing = (app: FastifyInstance, services: Services) =>
  mountPage(app, 'unsubscribe', {
    show: (token) => unsubscribePage(services, token),
    async submit(token, form) {
      const recipient = await recipientAt(services, token);
      const change =
        form.get('choice') === 'resume' ? { stopped: false } : { stopped: true, choices: '{}' };
      await inSystem(services, (scope) => savePreference(scope, recipient, change));
      return unsubscribePage(services, token);
    },
  });
