import { challengePage } from '../../features/challenges/answer-page';
import { duoInvitePage } from '../../features/duos/answer-page';
import { eveningPage } from '../../features/evenings/answer-page';
import { gamePage } from '../../features/games/answer-page';
import { groupDatePage, groupPage } from '../../features/groups/answer-pages';
import { withinReach } from '../../features/members/reach';
import type { AnswerPage, Reader, View } from '../../features/notifications/mail/answer-page';
import { phrasesIn } from '../../features/notifications/mail/phrases';
import type { Recipient } from '../../features/notifications/mail/recipients';
import type { Subject } from '../../features/notifications/notice-types';
import { matchPage } from '../../features/results/answer-page';
import { inClub } from '../../platform/database/scopes';
import { apiAs } from '../../platform/http/api-as';
import { nothingIfRefused } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { router } from '../../router';

/** Every kind of subject that can be followed and answered from a mail. */
const ANSWER_PAGES: Record<string, AnswerPage> = {
  challenge: challengePage,
  'duo-invite': duoInvitePage,
  evening: eveningPage,
  game: gamePage,
  group: groupPage,
  date: groupDatePage,
  match: matchPage,
};

export const hasAnswerPage = ({ kind }: Subject) => kind in ANSWER_PAGES;

export function readerFor(services: Services, recipient: Recipient): Reader {
  const { memberId, language, zone } = recipient;
  const api = apiAs(router, services, recipient);
  return { api, memberId, language, say: phrasesIn(language, zone) };
}

/** Nothing for a subject that is over, that the member may not see, or with somebody out of reach. */
export async function viewOf(
  services: Services,
  recipient: Recipient,
  { kind, id }: Subject,
): Promise<View | undefined> {
  const view = await ANSWER_PAGES[kind]?.(readerFor(services, recipient), id).catch(
    nothingIfRefused,
  );
  if (!view || view.until <= +services.now()) return undefined;
  const { clubId, memberId } = recipient;
  const others = view.people.map((person) => person.id);
  const reached = await inClub(services, clubId, 'read', (scope) =>
    withinReach({ ...scope, memberId }, others),
  );
  return reached.length === others.length ? view : undefined;
}
