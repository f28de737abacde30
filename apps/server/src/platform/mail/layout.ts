/** Every mail is written once, as a letter, and goes out as both text and HTML. */
import type { Language } from '@clubmatch/domain/languages';
import { html } from '../pages/html';
import type { Fact } from '../pages/layout';
import { ACCENT, BRAND, FONT, colours } from '../pages/look';

interface Link {
  label: string;
  url: string;
}

/** One card of a letter. Its parts show in this order. */
export interface LetterCard {
  title?: string;
  paragraphs?: string[];
  facts?: Fact[];
  /** Something to type over, shown large. */
  code?: string;
  button?: Link;
  /** Small print under the button. */
  note?: string;
}

export interface Letter {
  language: Language;
  subject: string;
  /** Named in the head, beside the product. */
  clubName?: string;
  greeting?: string;
  cards: LetterCard[];
  /** Why the reader gets this mail. */
  reason?: string;
  /** A page whose POST stops these mails. It also serves one-click unsubscribe (RFC 8058). */
  unsubscribe?: Link;
}

const linkLine = (link?: Link) => link && `${link.label}:\n${link.url}`;

function asText({ greeting, cards, reason, unsubscribe }: Letter): string {
  const body = cards.flatMap(({ title, paragraphs = [], facts = [], code, button, note }) => [
    title,
    ...paragraphs,
    facts.map(([label, value]) => `${label}: ${value.replaceAll('\n', '; ')}`).join('\n'),
    code,
    linkLine(button),
    note,
  ]);
  const footer = [reason, linkLine(unsubscribe)].filter(Boolean).join('\n');
  return [greeting, ...body, footer && `-- \n${footer}`].filter(Boolean).join('\n\n');
}

// Mail readers drop style sheets and lay out tables best, so every style is inline.
const { background, card, line, text, muted, primary, onPrimary } = colours.light;
const SMALL = `font-size:14px;color:${muted}`;
const styles = {
  body: `margin:0;background:${background};color:${text};font:16px/1.45 ${FONT}`,
  column: `max-width:512px;table-layout:fixed;word-wrap:break-word;font:16px/1.45 ${FONT}`,
  head: `background:${BRAND};color:#FFFFFF;border-radius:18px;padding:16px`,
  card: `background:${card};border:1px solid ${line};border-radius:18px;padding:16px 16px 4px`,
  title: 'margin:0 0 8px;font-size:20px;line-height:1.25',
  paragraph: 'margin:0 0 12px',
  small: `margin:0 0 12px;${SMALL}`,
  code: 'margin:0 0 12px;font-size:28px;font-weight:800;letter-spacing:2px',
  button: `display:block;padding:13px 16px;border-radius:14px;background:${primary};color:${onPrimary};font-weight:600;text-align:center;text-decoration:none`,
};

const withBreaks = (value: string) =>
  value.split('\n').map((part, index) => html`${index > 0 && html`<br />`}${part}`);

const paragraph = (style: string, content: string) =>
  html`<p style="${style}">${withBreaks(content)}</p>`;

const cardHtml = ({ title, paragraphs = [], facts = [], code, button, note }: LetterCard) =>
  html`<tr>
    <td style="${styles.card}">
      ${title && html`<h2 style="${styles.title}">${title}</h2>`}
      ${paragraphs.map((content) => paragraph(styles.paragraph, content))}
      ${facts.map(
        ([label, value]) =>
          html`<p style="${styles.paragraph}">
            <span style="${SMALL}">${label}</span><br /><b>${withBreaks(value)}</b>
          </p>`,
      )}
      ${code && paragraph(styles.code, code)}
      ${
        button &&
        html`<p style="${styles.paragraph}">
          <a href="${button.url}" style="${styles.button}">${button.label}</a>
        </p>`
      }
      ${note && paragraph(styles.small, note)}
    </td>
  </tr>`;

const asHtml = ({ language, subject, clubName, greeting, cards, reason, unsubscribe }: Letter) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${styles.body}">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellspacing="12"
          style="${styles.column}"
        >
          <tr>
            <td style="${styles.head}">
              <b style="font-size:18px"><span style="color:${ACCENT}">&#9679;</span> Clubmatch</b>
              ${clubName && html`<br /><span style="font-size:14px">${clubName}</span>`}
            </td>
          </tr>
          ${
            greeting &&
            html`<tr>
              <td style="padding:0 16px">${greeting}</td>
            </tr>`
          }
          ${cards.map(cardHtml)}
          <tr>
            <td style="padding:0 16px">
              ${reason && paragraph(styles.small, reason)}
              ${
                unsubscribe &&
                html`<a href="${unsubscribe.url}" style="${SMALL}">${unsubscribe.label}</a>`
              }
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;

/** Gives what `sendMail` takes. Every string in the letter is text, and stays text. */
export const writeMail = (letter: Letter) => ({
  subject: letter.subject,
  text: asText(letter),
  html: asHtml(letter),
  headers: letter.unsubscribe && {
    'List-Unsubscribe': `<${letter.unsubscribe.url}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  },
});
