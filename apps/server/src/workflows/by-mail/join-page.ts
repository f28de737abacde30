/** The page behind a personal link. It registers its reader, and answers an invite to play on the way. */
import type { Language } from '@clubmatch/domain/languages';
import type { FastifyInstance } from 'fastify';
import { confirmsEntry, openPersonalLink } from '../../features/accounts/personal-links';
import { registerByPersonalLink } from '../../features/accounts/personal-registration';
import { readSetting, selectListed } from '../../features/invitations/listed';
import {
  canBeAccepted,
  describeInvite,
  readPlayInvite,
} from '../../features/invitations/play-invite-view';
import { withinReach } from '../../features/members/reach';
import { issueLink } from '../../features/notifications/mail/links';
import { phrasesIn } from '../../features/notifications/mail/phrases';
import { appPath, findRecipient } from '../../features/notifications/mail/recipients';
import { mailWords } from '../../features/notifications/mail/words';
import { inClub, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { apiAs } from '../../platform/http/api-as';
import { html } from '../../platform/pages/html';
import { type Page, banner, factsCard, linkButton } from '../../platform/pages/layout';
import { mountPage, pagePath } from '../../platform/pages/mount';
import { Refusal, notFound, nothingIfRefused } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { router } from '../../router';
import { joinFields, readJoinForm } from './join-form';
import { joinWords } from './join-words';
import { acceptInvite, declineInvite, subjectOf } from './play-invite-answers';

/** The link's reader is somebody on the list, or the member that they have become. */
async function open(services: Services, token: string) {
  const link = await inSystem(services, (scope) => openPersonalLink(scope, 'join', token));
  const { clubId, memberId, federationNo, playInviteId } = link;
  const member = memberId ? await findRecipient(services, { clubId, memberId }) : undefined;
  return inClub(services, clubId, 'read', async (scope) => {
    const listed = await selectListed(scope)
      .where('entry.federationNo', '=', federationNo)
      .executeTakeFirst();
    const reader = member?.address
      ? digest(member.address).equals(link.address) && { name: member.name, email: member.address }
      : listed && confirmsEntry(link, listed) && { name: listed.fullName, email: listed.email };
    if (!reader) throw notFound();
    const invite = playInviteId ? await readPlayInvite(scope, playInviteId) : undefined;
    if (
      member &&
      invite &&
      (await withinReach({ ...scope, ...member }, [invite.memberId])).length === 0
    )
      throw notFound();
    const { clubName } = await readSetting(scope);
    return { ...reader, token, link, member, invite, clubName, zone: scope.zone };
  });
}

type Opened = Awaited<ReturnType<typeof open>>;

function joinedPage(opened: Opened, language: Language, signInLink?: string, warning?: string) {
  const { name, clubName, member } = opened;
  const words = joinWords[language];
  const intoApp = member?.sharesAccount ? appPath(member, '/find') : '/sign-in-by-mail';
  const body = html`${warning && banner('caution', warning)}
    <p>${words.joinedText}</p>
    ${linkButton(words.open, signInLink ?? intoApp, 'primary')}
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

function formPage(opened: Opened, language: Language, form: URLSearchParams, problem?: string) {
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
          ${joinFields(language, form, asked?.sport)}`
      }
      ${yes ?? button('join', words.join)}
      ${asked?.status === 'open' && button('decline', words.no, 'secondary')}
      ${button('language', words.otherLanguage, 'plain')}
    </form>`;
  const overline = mailWords[language].forMember(name, clubName);
  return { language, overline, title: about?.title ?? words.title, body };
}

/** Once an invite is accepted, the same token opens the answer page of its game or challenge. */
function pageOf(opened: Opened, language: Language, form = new URLSearchParams()) {
  const { token, member, invite } = opened;
  if (member && invite?.status === 'accepted') return { goTo: pagePath('answer', token) };
  if (member && !(invite && canBeAccepted(invite))) return joinedPage(opened, language);
  return formPage(opened, language, form);
}

/** A second tap on the button can overtake the first, and then finds the reader registered. */
function unlessRegistered(error: unknown): undefined {
  if (!(error instanceof Refusal && ['number_registered', 'email_taken'].includes(error.code)))
    throw error;
}

async function sayYes(
  services: Services,
  opened: Opened,
  language: Language,
  form: URLSearchParams,
): Promise<Page | { goTo: string }> {
  const { token, link, name, email, invite } = opened;
  const { clubId, federationNo } = link;
  const start = form.get('choice') ?? '';
  const asked = invite && canBeAccepted(invite) ? invite : undefined;
  if (start !== 'join' && !asked?.moments.some((moment) => moment.start === start))
    return formPage(opened, language, form, mailWords[language].changed);

  let joined: { memberId: string; signInLink?: string } | undefined = opened.member;
  if (!joined) {
    const { sports, problem } = readJoinForm(language, form, asked?.sport);
    if (!sports) return formPage(opened, language, form, problem);
    const claim = { clubId, federationNo, email, language, personalToken: token };
    joined = await registerByPersonalLink(services, claim).catch(unlessRegistered);
    if (!joined) return pageOf(await open(services, token), language);
    // With a name that the profile refuses, the app asks for these again.
    await apiAs(router, services, { clubId, memberId: joined.memberId })
      .members.saveProfile({ name, sports })
      .catch(nothingIfRefused);
  }

  const member = { clubId, memberId: joined.memberId };
  if (!asked || start === 'join')
    return joinedPage(await open(services, token), language, joined.signInLink);
  await issueLink(services, { ...member, address: email }, 'answer', subjectOf(asked), token);
  try {
    await acceptInvite(services, member, asked, start);
  } catch (error) {
    nothingIfRefused(error);
    return joinedPage(opened, language, joined.signInLink, joinWords[language].missed);
  }
  return { goTo: pagePath('answer', token) };
}

export const mountJoinPage = (app: FastifyInstance, services: Services) =>
  mountPage(app, 'join', {
    async show(token) {
      const opened = await open(services, token);
      return pageOf(opened, opened.member?.language ?? opened.link.language);
    },
    async submit(token, form) {
      const opened = await open(services, token);
      const { link, invite } = opened;
      const shownIn = form.get('language') === 'en' ? 'en' : 'nl';
      const language = form.has('language') ? shownIn : link.language;
      const choice = form.get('choice');
      if (choice === 'language') return pageOf(opened, language === 'en' ? 'nl' : 'en', form);
      if (invite?.status === 'accepted') return pageOf(opened, language);
      if (choice !== 'decline' || !invite) return sayYes(services, opened, language, form);
      await declineInvite(services, link.clubId, invite);
      return pageOf(await open(services, token), language, form);
    },
  });
