import { createHash } from 'node:crypto';
import type { Language } from '@clubmatch/domain/languages';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { toRefusal } from '../http/errors';
import { html } from './html';
import { type Page, linkButton, writePage } from './layout';

const POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

function policyFor({ script }: Page): string {
  if (!script) return POLICY;
  const hash = createHash('sha256').update(script).digest('base64');
  return `${POLICY}; script-src 'sha256-${hash}'; connect-src 'self'`;
}

const WORDS = {
  nl: {
    gone: ['Deze link werkt niet meer', 'In Clubmatch zie je hoe het er nu voor staat.'],
    failed: ['Er ging iets mis', 'Probeer het over een paar minuten opnieuw.'],
    open: 'Open Clubmatch',
  },
  en: {
    gone: ['This link no longer works', 'Clubmatch shows how things stand now.'],
    failed: ['Something went wrong', 'Try again in a few minutes.'],
    open: 'Open Clubmatch',
  },
} as const;

export const languageOf = ({ headers }: FastifyRequest): Language =>
  headers['accept-language']?.startsWith('nl') ? 'nl' : 'en';

/** It reads the same whatever the reason, and so is in the browser's language, not the member's. */
function troublePage(request: FastifyRequest, status: number): Page {
  const language = languageOf(request);
  const isPassing = status >= 500 || status === 429;
  const [title, message] = WORDS[language][isPassing ? 'failed' : 'gone'];
  const body = html`<p>${message}</p>
    ${linkButton(WORDS[language].open, '/', 'primary')}`;
  return { language, title, body, status: isPassing ? status : 404 };
}

/** A page, or the path of the one that takes over. */
type Outcome = Page | { goTo: string };

const send = (reply: FastifyReply, page: Outcome) =>
  'goTo' in page
    ? reply.redirect(page.goTo, 303)
    : reply
        .status(page.status ?? 200)
        .type('text/html; charset=utf-8')
        .headers({ 'content-security-policy': policyFor(page), 'cache-control': 'no-store' })
        .send(writePage(page));

interface LinkedPage {
  /** Mail scanners fetch every link, so this must change nothing. */
  show: (token: string) => Promise<Outcome>;
  /** What the page's button does. */
  submit?: (token: string, form: URLSearchParams) => Promise<Outcome>;
}

/** Under `/api`, which the web app's service worker leaves to the server. */
export const pagePath = (name: string, token: string) => `/api/${name}/${token}`;

/** Serves a page that a mail links to. A refusal shows as "This link no longer works". */
export function mountPage(app: FastifyInstance, name: string, { show, submit }: LinkedPage): void {
  void app.register((pages, _options, done) => {
    // A mail provider's one-click POST may be multipart, and then none of its fields is needed.
    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, parsed) =>
      parsed(null, body),
    );
    pages.setErrorHandler((error, request, reply) =>
      send(reply, troublePage(request, toRefusal(error, reply.log).status)),
    );
    type Request = { Params: { token: string }; Body?: string };
    const path = pagePath(name, ':token');
    pages.get<Request>(path, async ({ params }, reply) => send(reply, await show(params.token)));
    if (submit)
      pages.post<Request>(path, async ({ params, body }, reply) =>
        send(reply, await submit(params.token, new URLSearchParams(body))),
      );
    done();
  });
}
