/**
 * The page behind a personal link. It registers its reader, and answers an invite to play on the
 * way.
 */
import type { Language } from '@clubmatch/domain/languages';
import type { FastifyInstance } from 'fastify';
import { registerByPersonalLink } from '../../features/accounts/personal-registration';
import { canBeAccepted } from '../../features/invitations/play-invite-view';
import { issueLink } from '../../features/notifications/mail/links';
import { mailWords } from '../../features/notifications/mail/words';
import { apiAs } from '../../platform/http/api-as';
import { type Page } from '../../platform/pages/layout';
import { mountPage, pagePath } from '../../platform/pages/mount';
import { Refusal, nothingIfRefused } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { router } from '../../router';
import { readJoinForm } from './join-form';
import { joinWords } from './join-words';
import { acceptInvite, declineInvite, subjectOf } from './play-invite-answers';
import { type Opened, openJoinLink } from './join-link';
import { formPage, joinedPage, pageOf } from './join-views';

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
    if (!joined) return pageOf(await openJoinLink(services, token), language);
    // With a name that the profile refuses, the app asks for these again.
    await apiAs(router, services, { clubId, memberId: joined.memberId })
      .members.saveProfile({ name, sports })
      .catch(nothingIfRefused);
  }

  const member = { clubId, memberId: joined.memberId };
  if (!asked || start === 'join')
    return joinedPage(await openJoinLink(services, token), language, joined.signInLink);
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
      const opened = await openJoinLink(services, token);
      return pageOf(opened, opened.member?.language ?? opened.link.language);
    },
    async submit(token, form) {
      const opened = await openJoinLink(services, token);
      const { link, invite } = opened;
      const shownIn = form.get('language') === 'en' ? 'en' : 'nl';
      const language = form.has('language') ? shownIn : link.language;
      const choice = form.get('choice');
      if (choice === 'language') return pageOf(opened, language === 'en' ? 'nl' : 'en', form);
      if (invite?.status === 'accepted') return pageOf(opened, language);
      if (choice !== 'decline' || !invite) return sayYes(services, opened, language, form);
      await declineInvite(services, link.clubId, invite);
      return pageOf(await openJoinLink(services, token), language, form);
    },
  });
