import type { Notice, Unread } from '@clubmatch/contract/notifications';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { numberIn, pageOf } from '../../platform/paging';
import { type NoticeType, noticeTypeNamed, noticeTypesWhere } from './notice-types';
import { type NoticeRow, type WordedNotice, selectNotices, wordNotices } from './wording';

const PAGE_SIZE = 40;

const ownOfType = ({ memberId }: MemberScope, holds: (type: NoticeType) => unknown) =>
  sql<boolean>`notice.member_id = ${memberId} and type = any (${noticeTypesWhere(holds)})`;

const isInInbox = ({ outsideInbox }: NoticeType) => !outsideInbox;

function toReply({ zone }: MemberScope, notice: WordedNotice): Notice {
  const { id, type, title, body, path, createdAt, startsAt, readAt } = notice;
  return {
    id,
    title,
    body,
    path,
    kind: type.kind,
    actorId: notice.actor === null ? null : notice.actorId,
    endsPlan: type.endsPlan ?? false,
    start: startsAt && toClubIso(zone, startsAt),
    at: toClubIso(zone, createdAt),
    unread: readAt === null,
  };
}

async function repliesFor(scope: MemberScope, rows: NoticeRow[]): Promise<Notice[]> {
  const inLanguage = rows.map((row) => ({ ...row, language: scope.language }));
  return (await wordNotices(scope, inLanguage)).map((notice) => toReply(scope, notice));
}

export async function readInbox(scope: MemberScope, cursor: string | undefined) {
  const rows = await selectNotices(scope)
    .where(ownOfType(scope, isInInbox))
    .where('seq', '<', numberIn(cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, next } = pageOf(rows, PAGE_SIZE, (last) => [last.seq]);
  return { items: await repliesFor(scope, items), next };
}

export async function readUnread(scope: MemberScope): Promise<Unread> {
  const rows = await scope.db
    .selectFrom('notice')
    .select(['id', 'type', 'subjectId', 'startsAt'])
    .where(ownOfType(scope, isInInbox))
    .where('readAt', 'is', null)
    .orderBy('seq')
    .execute();
  const items = rows.map((row) => ({
    ...row,
    needsAnswer: noticeTypeNamed(row.type)?.needsAnswer ?? false,
  }));
  const endedIds = rows
    .filter(
      ({ type, startsAt }) => noticeTypeNamed(type)?.endsPlan && +(startsAt ?? 0) > +scope.now,
    )
    .map(({ id }) => id);
  if (endedIds.length === 0) return { items, endedPlans: [] };
  const ended = await selectNotices(scope)
    .where('notice.id', '=', sql<string>`any(${endedIds})`)
    .orderBy('startsAt')
    .orderBy('seq')
    .execute();
  return { items, endedPlans: await repliesFor(scope, ended) };
}

export async function markRead({ db, memberId, now }: MemberScope, ids: string[]): Promise<void> {
  await db
    .updateTable('notice')
    .set({ readAt: now })
    .where('memberId', '=', memberId)
    .where('id', '=', sql<string>`any(${ids})`)
    .where('readAt', 'is', null)
    .execute();
}
