import { randomUUID } from 'node:crypto';
import {
  linksIn,
  openPage,
  submit,
} from '../../apps/server/src/features/notifications/mail/testing';
import { challenge } from './arranging';
import { type Act, dateIn, often, one, words } from './turn';

/** Whoever has no phone must get each announcement by mail, whatever fails meanwhile. */
export const announce: Act = async (turn) => {
  const { api, club, site } = turn;
  const [text, pinnedUntil] = [words(), dateIn(turn, 1)];
  await api.announcements.post({ id: randomUUID(), sport: null, text, pinnedUntil });
  for (const { readsMail, account } of club.members)
    if (readsMail) site.post.expect(account.email, text);
};

/** Follows a link in a recent mail, and presses any of the page's buttons. */
const answerMail: Act = async (turn) => {
  const { site, account, logbook, random } = turn;
  const text = site.post.mailsTo(account.email).slice(-2).join('\n');
  const path = one(turn, linksIn({ text }, 'answer'));
  if (!path) return;
  const server = { url: random.pick(site.urls()) };
  // A browser that gets no answer does not try again. The log tells whether a failure was fair.
  const page = await openPage(server, path).catch(() => undefined);
  const choice = one(turn, Object.values(page?.buttons ?? {}));
  if (!choice) return;
  const answered = await submit(server, path, choice).catch(() => undefined);
  if (answered?.status === 200) logbook.counts.answersByMail++;
};

/** All that a member without a phone does. */
export const byMail = [...often(4, answerMail), challenge];
