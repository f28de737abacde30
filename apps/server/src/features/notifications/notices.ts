import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { type ClubScope, defineBatch } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { pushNotices } from './delivery';
import { mailTime } from './mail/timing';
import type { NoticeType, Subject } from './notice-types';

export { defineNotice } from './notice-types';

type Occasion<Values> = {
  to: string[];
  subject?: Subject;
  /** The start of the plan, which a wording gets as `when`. */
  start?: Date;
  /** Whoever is acting in the scope, unless it is given. */
  actorId?: string;
} & (object extends Values ? { values?: Values } : { values: Values });

const store = defineBatch<object>((db, rows) =>
  sql`
    insert into notice (
      club_id, id, member_id, type, subject_kind, subject_id, actor_id, starts_at, details, created_at,
      mail_at)
    select given.* from jsonb_to_recordset(${JSON.stringify(rows)}) as given (
      "clubId" uuid, id uuid, "memberId" uuid, type text, "subjectKind" text, "subjectId" uuid,
      "actorId" uuid, start timestamptz, "values" jsonb, now timestamptz, "mailAt" timestamptz)
    -- A former member keeps none, also when it is their own leaving that others are told of.
    where (select ended_at is null from member where (club_id, id) = (given."clubId", given."memberId"))`.execute(
    db,
  ),
);

/** For a side effect that the acting member did not ask for, and so hears of like anybody else. */
export const withoutActor = (scope: ClubScope) => ({ ...scope, memberId: undefined });

/** Leaves these members a notice, as part of the transaction. The actor gets none. */
export function notify<Values, Found>(
  scope: ClubScope & { memberId?: string },
  type: NoticeType<Values, Found>,
  { to, subject, start, values, actorId = scope.memberId }: NoInfer<Occasion<Values>>,
): void {
  const { clubId, now } = scope;
  const memberIds = [...new Set(to)].filter((id) => id !== actorId);
  if (memberIds.length === 0) return;
  const isMailed = canMail(scope.services) && !type.pushOnly;
  const mailAt = isMailed ? mailTime({ ...type, start }, now, scope.zone) : null;
  const shared = { clubId, type: type.name, actorId, start, values: values ?? {}, now, mailAt };
  const noticeIds = memberIds.map((memberId) => {
    const id = randomUUID();
    store(scope, { ...shared, id, memberId, subjectKind: subject?.kind, subjectId: subject?.id });
    return id;
  });
  pushNotices.enqueue(scope, { clubId, noticeIds, retries: 0 });
}
