import type { SubjectKind } from '@clubmatch/domain/chat';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

/** What a thread is about. A match has a start, a lasting chat a title, and a direct chat no sport. */
export interface Subject {
  kind: SubjectKind;
  id: string;
  sport: Sport | null;
  startsAt?: Date;
  title?: string;
}

const columnsOf = ({ kind, id, sport, startsAt, title }: Subject) => ({
  subjectKind: kind,
  subjectId: id,
  sport,
  startsAt: startsAt ?? null,
  title: title ?? null,
});

/** Answers with the thread's id. It joins the participants' conversations with its first message. */
export async function openThread(
  { db }: ClubScope,
  { memberIds, about }: { memberIds: string[]; about: Subject },
): Promise<string> {
  const { threadId } = await db
    .with('opened', (query) => query.insertInto('thread').values(columnsOf(about)).returning('id'))
    .insertInto('participant')
    .columns(['threadId', 'memberId'])
    .expression((query) =>
      query.selectFrom('opened').select(['id', sql`unnest(${memberIds}::uuid[])`.as('memberId')]),
    )
    .returning('threadId')
    .executeTakeFirstOrThrow();
  return threadId;
}

/** For when a challenge becomes a match, or a group gets another name. */
export async function setThreadSubject(scope: ClubScope, threadId: string, about: Subject) {
  await scope.db.updateTable('thread').set(columnsOf(about)).where('id', '=', threadId).execute();
}
