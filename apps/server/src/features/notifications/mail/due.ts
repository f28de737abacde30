/** Decides which members get a mail now, and of which notices. */
import { isSoon } from '@clubmatch/domain/notices';
import { sql } from 'kysely';
import type { Scope } from '../../../platform/database/scopes';
import { noticeTypeNamed } from '../notice-types';
import { bulkMailsLeft } from './hourly-limit';
import { savePreference } from './preferences';
import { type MemberKey, readRecipients } from './recipients';
import { isDue, latestMailTime, mayMail, ofLastDay } from './timing';

export interface MailOrder extends MemberKey {
  noticeIds: string[];
}

/** In a system scope: the members with a notice that is due, by club. */
export const membersWithDueMail = ({ db, now }: Scope) =>
  db
    .selectFrom('notice')
    .select(['clubId', sql<string[]>`array_agg(distinct member_id)`.as('memberIds')])
    .where((row) => row('mailAt', '<=', now).or('mailAt', '>', latestMailTime(now)))
    .groupBy('clubId')
    .execute();

const waitingNotices = ({ db }: Scope, clubId: string, memberIds: string[]) =>
  db
    .selectFrom('notice')
    .select(['id', 'memberId', 'type', 'startsAt', 'readAt', 'mailAt'])
    .where('clubId', '=', clubId)
    .where('memberId', '=', sql<string>`any(${memberIds})`)
    .where('mailAt', 'is not', null)
    .$narrowType<{ mailAt: Date }>()
    .execute();

type Waiting = Awaited<ReturnType<typeof waitingNotices>>[number];

const endsPlanSoon = ({ type, startsAt }: Waiting, now: Date) =>
  Boolean(noticeTypeNamed(type)?.endsPlan && startsAt && isSoon(+startsAt, +now));

/**
 * In a system scope. A mail takes along all that was waiting for a later bundle. What is due but
 * read or unwanted is dropped, and what would be one mail too many, for the member or for this hour,
 * goes on waiting.
 */
export async function takeDueMail(scope: Scope, clubId: string, memberIds: string[]) {
  const { db, now } = scope;
  const recipients = new Map(
    (await readRecipients(scope, clubId, memberIds)).map((one) => [one.memberId, one]),
  );
  const byMember = new Map(memberIds.map((id) => [id, [] as Waiting[]]));
  for (const notice of await waitingNotices(scope, clubId, memberIds))
    byMember.get(notice.memberId)?.push(notice);

  let left = await bulkMailsLeft(scope);
  const orders: MailOrder[] = [];
  const decided: Waiting[] = [];
  for (const [memberId, waiting] of byMember) {
    const { address, kinds = [], recentMails = [] } = recipients.get(memberId) ?? {};
    const wanted = waiting.filter(
      ({ type, readAt }) =>
        address && !readAt && kinds.some((kind) => kind === noticeTypeNamed(type)?.kind),
    );
    const holdsCancellation = wanted.some((notice) => endsPlanSoon(notice, now));
    const goesNow = ({ type, mailAt }: Waiting) =>
      isDue(mailAt, now) && (left > 0 || !noticeTypeNamed(type)?.toMany);
    if (wanted.some(goesNow) && mayMail(recentMails, now, holdsCancellation)) {
      left -= 1;
      const times = JSON.stringify([...ofLastDay(recentMails, now), +now]);
      await savePreference(scope, { clubId, memberId }, { recentMails: times });
      orders.push({ clubId, memberId, noticeIds: wanted.map(({ id }) => id) });
      decided.push(...wanted);
    }
    decided.push(
      ...waiting.filter((notice) => isDue(notice.mailAt, now) && !wanted.includes(notice)),
    );
  }
  await db
    .updateTable('notice')
    .set({ mailAt: null })
    .where('clubId', '=', clubId)
    .where('id', '=', sql<string>`any(${decided.map(({ id }) => id)})`)
    .execute();
  return orders;
}
