/** What the page behind a personal link shows, before and after joining. */
import type { Language } from '@clubmatch/domain/languages';
import { canBeAccepted, describeInvite } from '../../features/invitations/play-invite-view';
import { phrasesIn } from '../../features/notifications/mail/phrases';
import { appPath } from '../../features/notifications/mail/recipients';
import { mailWords } from '../../features/notifications/mail/words';
import { html } from '../../platform/pages/html';
import { banner, factsCard, linkButton } from '../../platform/pages/layout';
import { pagePath } from '../../platform/pages/mount';
import { joinFields } from './join-form';
import { joinWords } from './join-words';
import type { Opened } from './join-link';

export function joinedPage(
  opened: Opened,
  language: Language,
  signInLink?: string,
  warning?: string,
) {
  const { name, clubName, member } = opened;
  const words = joinWords[language];
  const intoApp = member?.sharesAccount ? appPath(member, '/find') : '/sign-in-by-mail';
  const body = html`${warning && banner('caution', warning)}
    <p>${words.joinedText}</p>
    ${linkButton(words.open, signInLink ? `${signInLink}&first=1` : intoApp, 'primary')}
    ${member && html`<p class="muted">${words.signInWith(member.ownAddress)}</p>`}`;
  const overline = mailWords[language].forMember(name, clubName);
  return { language, overline, title: words.joined, body };
}

function stateOf({ invite }: Opened, language: Language): string | undefined {
  const words = joinWords[language];
  if (!invite) return undefined;
  if (!canBeAccepted(invite)) return invite.isFull && !invite.isOff ? words.full : words.off;
  return invite.status === 'declined' ? words.declined(invite.senderName) : undefined;
}

export function formPage(
  opened: Opened,
  language: Language,
  form: URLSearchParams,
  problem?: string,
) {
  const { name, clubName, zone, member, invite } = opened;
  const words = joinWords[language];
  const about = invite && describeInvite(invite, language, zone);
  const asked = invite && canBeAccepted(invite) ? invite : undefined;
  const state = stateOf(opened, language);
  const button = (key: string, label: string, look = 'primary') =>
    html`<button
      class="button ${look}"
      ${look !== 'primary' && 'formnovalidate'}
      name="choice"
      value="${key}"
    >
      ${label}
    </button>`;
  const yes = asked?.moments.map(({ start }) =>
    button(start, asked.gameId ? words.yes : words.yesAt(phrasesIn(language, zone).moment(start))),
  );
  const body = html`${problem && banner('caution', problem)} ${state && banner('caution', state)}
    ${about?.facts.length ? factsCard(about.facts) : null}
    <form method="post">
      <input type="hidden" name="language" value="${language}" />
      ${
        !member &&
        html`<p>${invite ? words.newHere : words.intro}</p>
          ${joinFields(language, form, opened, asked?.sport)}`
      }
      ${yes ?? button('join', words.join)}
      ${asked?.status === 'open' && button('decline', words.no, 'secondary')}
      ${button('language', words.otherLanguage, 'plain')}
    </form>`;
  const overline = mailWords[language].forMember(name, clubName);
  return { language, overline, title: about?.title ?? words.title, body };
}

/** Once an invite is accepted, the same token opens the answer page of its game or challenge. */
export function pageOf(opened: Opened, language: Language, form = new URLSearchParams()) {
  const { token, member, invite } = opened;
  if (member && invite?.status === 'accepted') return { goTo: pagePath('answer', token) };
  if (member && !(invite && canBeAccepted(invite))) return joinedPage(opened, language);
  return formPage(opened, language, form);
}
