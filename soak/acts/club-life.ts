import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { noticeKinds } from '@clubmatch/domain/notices';
import { sql } from 'kysely';
import { type Act, clubmate, often, one, words } from './turn';

const PHOTO = readFileSync('apps/mobile/public/icons/icon-192.png', 'base64');

const chat: Act = async (turn) => {
  const { api, logbook } = turn;
  const { challenges, matches, games } = await api.agenda.get();
  const threadId = one(turn, [...challenges, ...matches, ...games])?.threadId;
  if (!threadId) return;
  await api.chat.thread({ id: threadId });
  const message = { threadId, id: randomUUID(), body: words() };
  const { seq } = await api.chat.send(message);
  logbook.promise(
    `message ${message.id}`,
    sql`message where thread_id = ${threadId} and seq = ${seq} and body = ${message.body}`,
  );
  const { lastSeq } = await api.chat.messages({ id: threadId });
  await api.chat.markRead({ id: threadId, seq: lastSeq });
  await Promise.all([api.chat.conversations({}), api.chat.unread()]);
};

const changeSettings: Act = async ({ api, logbook, random, id }) => {
  const language = random.pick(['nl', 'en'] as const);
  await api.members.setLanguage({ language });
  logbook.promise(`language ${id}`, sql`member where id = ${id} and language = ${language}`);
  const hidden = random.chance(0.1);
  await api.safety.hide({ hidden });
  logbook.promise(`hidden ${id}`, sql`member where id = ${id} and hidden = ${hidden}`);
  await api.notifications.switchKind({ kind: random.pick(noticeKinds), on: random.chance(0.8) });
  await ((await api.calendar.get()).since ? api.calendar.revoke() : api.calendar.renew());
  await api.members.setPhoto({ content: PHOTO });
  logbook.promise(`photo ${id}`, sql`photo where member_id = ${id}`);
};

const fallOut: Act = async (turn) => {
  const { api, logbook } = turn;
  const [blocked] = (await api.safety.blocks()).items;
  if (blocked) return api.safety.unblock({ id: blocked.id });
  const [id, memberId] = [randomUUID(), clubmate(turn)];
  const reason = turn.random.pick(['spam', 'other'] as const);
  await api.safety.report({ id, memberId, kind: 'member', reason, note: words() });
  // The admin settles those about spam, which leaves no row.
  if (reason !== 'spam') logbook.promise(`report ${id}`, sql`report where id = ${id}`);
  await api.safety.block({ id: memberId });
};

export const clubLife = [...often(6, chat), ...often(1, changeSettings), ...often(1, fallOut)];
