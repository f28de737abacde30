/** An account's sign-ins, as its owner sees and ends them. */
import { toClubIso } from '@clubmatch/domain/zone';
import Bowser from 'bowser';
import { sql } from 'kysely';
import type { MemberScope, Scope } from '../../platform/database/scopes';

type Owner = Pick<MemberScope, 'accountId' | 'sessionId' | 'zone'>;

/** Such as "Firefox, Windows". Only known names, so nothing that the client made up is kept. */
export function browserName(userAgent: string | undefined): string {
  const { browser, os } = Bowser.parse(userAgent?.slice(0, 500) || '-');
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return [known, os.name].filter(Boolean).join(', ');
}

export async function listSignIns({ db }: Scope, { accountId, sessionId, zone }: Owner) {
  const rows = await db
    .selectFrom('session')
    .select(['id', 'browser', 'createdAt'])
    .select(
      sql<Date>`coalesce(
        (select max(issued_at) from refresh_token where session_id = session.id), created_at)`.as(
        'usedAt',
      ),
    )
    .where('accountId', '=', accountId)
    .orderBy(sql`id = ${sessionId}`, 'desc')
    .orderBy('usedAt', 'desc')
    .execute();
  return rows.map(({ id, browser, createdAt, usedAt }) => ({
    id,
    browser,
    isThis: id === sessionId,
    since: toClubIso(zone, createdAt),
    usedAt: toClubIso(zone, usedAt),
  }));
}

/** With an id, only that one. */
export async function endOtherSignIns({ db }: Scope, owner: Owner, id?: string): Promise<void> {
  const others = db
    .deleteFrom('session')
    .where('accountId', '=', owner.accountId)
    .where('id', '<>', owner.sessionId);
  await (id ? others.where('id', '=', id) : others).execute();
}
