import type { NewConductReport, ConductReport } from '@clubmatch/contract/safety';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { Refusal, notFound } from '../../platform/refusal';
import { readAdminIds } from '../clubs/admin-log';
import { limitRate } from '../members/rate-limits';
import { personIn } from '../clubs/people';
import { defineNotice, notify } from '../notifications/notices';
import { clubmate } from './blocks';

const PAGE_SIZE = 50;

/** It names nobody, since it shows on a locked screen. */
const newReport = defineNotice('report.filed', {
  kind: 'messages',
  opens: () => '/admin/reports',
  nl: () => ['Nieuwe melding', 'Een lid heeft iets gemeld bij de beheerders.'],
  en: () => ['New report', 'A member reported something to the admins.'],
});

/** The server copies the words itself, so a report cannot put any in somebody's mouth. */
async function quoteOf(scope: MemberScope, { memberId, kind, subjectId }: NewConductReport) {
  const { db } = scope;
  const { displayName } = await clubmate(scope, memberId);
  if ((kind === 'member') !== (subjectId === undefined)) throw new Refusal('invalid_input');
  if (!subjectId) return displayName;
  const subject =
    kind === 'post'
      ? db
          .selectFrom('partnerPost')
          .select('body')
          .where('memberId', '=', memberId)
          .where('id', '=', subjectId)
      : db
          .selectFrom('message')
          .innerJoin('participant', 'participant.threadId', 'message.threadId')
          .select('body')
          .where('participant.memberId', '=', scope.memberId)
          .where('senderId', '=', memberId)
          .where('id', '=', subjectId);
  return (await subject.executeTakeFirst())?.body;
}

export async function reportConduct(scope: MemberScope, report: NewConductReport): Promise<void> {
  const { db, now, memberId: reporterId } = scope;
  const { id, memberId: reportedId, kind, subjectId, reason, note } = report;
  const quote = await quoteOf(scope, report);
  if (!quote) throw notFound();
  await limitRate(scope, 'reports');
  await db
    .insertInto('report')
    .values({ id, reporterId, reportedId, kind, subjectId, reason, note, quote, createdAt: now })
    .execute();

  const to = (await readAdminIds(scope)).filter((adminId) => adminId !== reportedId);
  notify(scope, newReport, { to });
}

/** An admin does not see or judge a report of themselves while the club has another admin. */
const reportsFor = ({ db, memberId }: MemberScope) =>
  db
    .selectFrom('report')
    .innerJoin('member as reported', 'reported.id', 'reportedId')
    .innerJoin('listEntry as entry', 'entry.federationNo', 'reported.federationNo')
    .where(
      sql<boolean>`(entry.federation_no <> (select federation_no from member where id = ${memberId})
        or not exists (select from active_member where is_admin and id <> ${memberId}))`,
    );

export async function countReports(scope: MemberScope): Promise<number> {
  const counted = reportsFor(scope).select(sql<number>`count(*)`.as('total'));
  return (await counted.executeTakeFirstOrThrow()).total;
}

export async function listReports(scope: MemberScope, cursor: string | undefined) {
  const total = await countReports(scope);
  const rows = await reportsFor(scope)
    .select(['ticket', 'kind', 'reason', 'note', 'quote', 'report.createdAt'])
    .select(['entry.federationNo', 'fullName', 'suspended', 'isAdmin'])
    .select([personIn('reporterId').as('reporter'), personIn('reportedId').as('reported')])
    .where(pastTime(cursor, sql`report.created_at, ticket`, '>'))
    .orderBy('report.createdAt')
    .orderBy('ticket')
    .limit(PAGE_SIZE + 1)
    .$narrowType<Pick<ConductReport, 'kind' | 'reason'>>()
    .execute();
  const page = pageOf(rows, PAGE_SIZE, (last) => [last.createdAt, last.ticket]);
  const items = page.items.map((row): ConductReport => ({
    ...row,
    id: row.ticket,
    at: toClubIso(scope.zone, row.createdAt),
    entry: row,
  }));
  return { items, next: page.next, total };
}

/** Takes a report out of the queue, and answers with what it was about. */
export async function closeReport(scope: MemberScope, ticket: string) {
  const report = await reportsFor(scope)
    .select(['kind', 'subjectId', 'reportedId', 'entry.federationNo', 'fullName'])
    .where('ticket', '=', ticket)
    .executeTakeFirstOrThrow(notFound);
  await scope.db.deleteFrom('report').where('ticket', '=', ticket).execute();
  return report;
}

/**
 * Of a member, what goes is what they chose themselves: the photo, and a name other than the
 * list's.
 */
export async function removeReported(
  scope: ClubScope,
  { kind, subjectId, reportedId, fullName }: Awaited<ReturnType<typeof closeReport>>,
): Promise<void> {
  const { db } = scope;
  if (kind === 'message') {
    await db
      .updateTable('message')
      .set({ body: null })
      .where('senderId', '=', reportedId)
      .where('id', '=', subjectId)
      .execute();
    return;
  }
  if (kind === 'post') {
    await db
      .updateTable('partnerPost')
      .set({ body: '', active: false })
      .where('id', '=', subjectId)
      .execute();
    return;
  }
  await db.deleteFrom('photo').where('memberId', '=', reportedId).execute();
  await db
    .updateTable('member')
    .set({ displayName: fullName, photoId: null })
    .where('id', '=', reportedId)
    .where('endedAt', 'is', null)
    .execute();
}
