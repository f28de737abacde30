/** Turns rows into words, in each reader's language. The inbox, push and mail all read through this. */
import type { Language } from '@clubmatch/domain/languages';
import { type InferResult, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { mayMeetEachOther } from '../members/reach';
import { sayMoment } from './moment-words';
import { type NoticeType, noticeTypeNamed } from './notice-types';

const SOMEBODY: Record<Language, string> = { nl: 'Iemand', en: 'Somebody' };

export const selectNotices = (scope: ClubScope) =>
  scope.db
    .selectFrom('notice')
    .innerJoin('member as reader', 'reader.id', 'notice.memberId')
    .select(['notice.id', 'seq', 'notice.memberId', 'type', 'subjectKind', 'subjectId'])
    .select(['actorId', 'startsAt', 'notice.createdAt', 'readAt', 'reader.language'])
    .select(sql<object>`details`.as('values'))
    .select(
      sql<string | null>`(
        select display_name from member actor
        where actor.id = notice.actor_id
          and ${mayMeetEachOther(scope, 'notice.memberId', 'notice.actorId')})`.as('actor'),
    );

export type NoticeRow = InferResult<ReturnType<typeof selectNotices>>[number];

export type WordedNotice = Omit<NoticeRow, 'type'> & {
  type: NoticeType;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
};

async function lookUpAll(scope: ClubScope, rows: NoticeRow[]) {
  const found = new Map<string, object>();
  for (const name of new Set(rows.map(({ type }) => type))) {
    const ofType = rows.filter(({ type }) => type === name);
    const lookedUp = await noticeTypeNamed(name)?.lookUp?.(scope, ofType);
    for (const [id, values] of lookedUp ?? []) found.set(id, values);
  }
  return found;
}

/** Leaves out a notice whose text is gone, such as a message that was erased. */
export async function wordNotices(scope: ClubScope, rows: NoticeRow[]): Promise<WordedNotice[]> {
  const found = await lookUpAll(scope, rows);
  return rows.flatMap((row) => {
    const { id, language, startsAt: start, values, subjectKind, subjectId } = row;
    const type = noticeTypeNamed(row.type);
    if (!type || (type.lookUp && !found.has(id))) return [];
    const [title, body] = type[language]({
      actor: row.actor ?? SOMEBODY[language],
      when: start ? sayMoment(language, { start, zone: scope.zone }) : '',
      ...values,
      ...found.get(id),
    });
    const path = type.opens?.(values) ?? (subjectId ? `/${subjectKind}/${subjectId}` : '/agenda');
    return [{ ...row, type, title, body, path }];
  });
}

export function shorten(text: string, longest: number): string {
  const characters = [...text];
  return characters.length > longest ? `${characters.slice(0, longest - 1).join('')}…` : text;
}
