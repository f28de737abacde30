import type { AdminAction } from '@clubmatch/contract/clubs';
import type { LoggedImport } from '@clubmatch/contract/import-history';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { numberIn, pageOf } from '../../platform/paging';
import { personIn } from './people';

const PAGE_SIZE = 50;

/**
 * Part of every admin's write. In a scope with no member, it is the operator who acts. `details`
 * is shown as it is, in any language, so it holds names, numbers and dates, and no sentence. A
 * member's id in it reads as their name of today, so that the log keeps no name that was erased.
 * Returns the id of the new line.
 */
export async function logAdminAction(
  scope: ClubScope & { memberId?: string },
  action: AdminAction,
  details = '',
): Promise<number> {
  const { db, now, memberId } = scope;
  const { id } = await db
    .insertInto('adminAction')
    .values({ adminId: memberId ?? null, action, details, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readAdminIds({ db }: ClubScope): Promise<string[]> {
  const admins = await db
    .selectFrom('activeMember')
    .select('id')
    .where('isAdmin', '=', sql.lit(true))
    .$narrowType<{ id: string }>()
    .execute();
  return admins.map(({ id }) => id);
}

const MEMBER_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

async function namerOf({ db }: ClubScope, texts: string[]) {
  const ids = texts.join().match(MEMBER_ID);
  const members = ids
    ? await db.selectFrom('member').select(['id', 'displayName']).where('id', 'in', ids).execute()
    : [];
  const names = new Map(members.map(({ id, displayName }) => [id, displayName ?? '?']));
  return (text: string) => text.replace(MEMBER_ID, (id) => names.get(id) ?? id);
}

export async function readAdminLog(scope: ClubScope, cursor: string | undefined) {
  const { db, zone } = scope;
  const rows = await db
    .selectFrom('adminAction')
    .select(['id', 'action', 'details', 'createdAt'])
    .select(personIn('adminAction.adminId').as('admin'))
    .select(
      sql<LoggedImport | null>`(
        select json_build_object('id', run.id, 'kind', kind, 'summary', summary)
        from import_run run where log_id = admin_action.id)`.as('imported'),
    )
    .where('id', '<', numberIn(cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ action: AdminAction }>()
    .execute();
  const named = await namerOf(
    scope,
    rows.map(({ details }) => details),
  );
  const page = pageOf(rows, PAGE_SIZE, (last) => [last.id]);
  const items = page.items.map(({ createdAt, ...row }) => ({
    ...row,
    details: named(row.details),
    at: toClubIso(zone, createdAt),
  }));
  return { items, next: page.next };
}
