/** The look of the small pages that the server makes itself. Each is one request. */
import type { Language } from '@clubmatch/domain/languages';
import { Html, html } from './html';
import { ACCENT, BRAND, FONT, colours } from './look';

export interface Page {
  language: Language;
  title: string;
  /** Above the title: usually the club's name. */
  overline?: string;
  body: Html;
  /** 200 unless given. */
  status?: number;
  /** More CSS, and a script that may ask this server. Both are constants, never users' text. */
  style?: string;
  script?: string;
}

const variables = (scheme: Record<string, string>) =>
  Object.entries(scheme)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

const STYLE = new Html(`
:root{color-scheme:light dark;${variables(colours.light)}}
@media(prefers-color-scheme:dark){:root{${variables(colours.dark)}}}
*{box-sizing:border-box;margin:0}
body{background:var(--background);color:var(--text);font:1rem/1.45 ${FONT};overflow-wrap:anywhere}
header{background:${BRAND};color:#fff;font-weight:800;font-size:1.125rem}
header div,main{max-width:32rem;margin:auto;padding:16px}
header i{display:inline-block;width:.8em;height:.8em;margin-right:8px;border-radius:50%;background:${ACCENT}}
main,form,.card{display:grid;gap:12px;grid-template-columns:minmax(0,1fr)}
h1{font-size:1.625rem;line-height:1.2;font-weight:800}
h2{font-size:1.0625rem}
a{color:var(--primary)}
.muted,dt{color:var(--muted);font-size:.875rem}
dd{font-weight:600;white-space:pre-line}
.card{background:var(--card);border:1px solid var(--line);border-radius:18px;padding:16px}
.good,.caution{padding:12px 16px;border-radius:14px;font-weight:600}
.good{background:var(--goodFill);color:var(--good)}
.caution{background:var(--cautionFill);color:var(--caution)}
.button,select{font:inherit;min-height:48px;padding:12px 16px;border:1px solid var(--line);border-radius:14px;background:var(--card);color:var(--text)}
select{border-color:var(--muted);width:100%;margin-top:4px}
label{font-weight:600}
.tick,.links{display:flex;gap:0 12px;align-items:center}
.tick{min-height:44px}
.tick input{flex:none;width:24px;height:24px;accent-color:var(--primary)}
.links{flex-wrap:wrap}
.links a{padding:11px 12px 11px 0}
.button{display:block;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button:active{opacity:.7}
.primary{background:var(--primary);border-color:var(--primary);color:var(--onPrimary)}
.plain{background:none;border:0;color:var(--primary)}
`);

export const writePage = ({ language, title, overline, body, style, script }: Page): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Clubmatch</title>
        <style>
          ${STYLE} ${new Html(style ?? '')}
        </style>
      </head>
      <body>
        <header>
          <div><i></i>Clubmatch</div>
        </header>
        <main>
          <div>
            ${overline && html`<p class="muted">${overline}</p>`}
            <h1>${title}</h1>
          </div>
          ${body}
        </main>
        ${script && new Html(`<script>${script}</script>`)}
      </body>
    </html>`.markup;

export type Fact = [label: string, value: string];

export const factsCard = (facts: Fact[]) =>
  html`<dl class="card">
    ${facts.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

export const banner = (tone: 'good' | 'caution', message: string) =>
  html`<p class="${tone}" role="status">${message}</p>`;

type Look = 'primary' | 'secondary' | 'plain';

/** Buttons that post their `key` to the page's own address, as the field `choice`. */
export const choiceButtons = (choices: { key: string; label: string; look?: Look }[]) =>
  html`<form method="post">
    ${choices.map(
      ({ key, label, look = 'primary' }) =>
        html`<button class="button ${look}" name="choice" value="${key}">${label}</button>`,
    )}
  </form>`;

export const linkButton = (label: string, url: string, look: Look = 'plain') =>
  html`<a class="button ${look}" href="${url}">${label}</a>`;
