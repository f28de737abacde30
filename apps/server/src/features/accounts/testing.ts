import { sql } from 'kysely';
import { inSystem } from '../../platform/database/scopes';
import type { Services } from '../../platform/services';
import { type TestClub, nextFederationNo } from '../../testing/scenario';

interface Listed {
  federationNo?: string;
  fullName?: string;
  email?: string;
  birthDate?: string;
  active?: boolean;
  isAdmin?: boolean;
}

/** Puts somebody who has yet to register on the club's list, and answers with their number. */
export async function putOnList(club: TestClub, listed: Listed = {}): Promise<string> {
  const entry = { federationNo: nextFederationNo(), fullName: 'Robin Kuipers', ...listed };
  await club.act(({ db }) => db.insertInto('listEntry').values(entry).execute());
  return entry.federationNo;
}

/** The tables in which a text can be read, as it is or as bytes. */
export const tablesHolding = (services: Services, text: string) =>
  inSystem(services, async ({ db }) => {
    const tables = await sql<{ name: string }>`
      select table_name::text as name from information_schema.tables where table_schema = 'public'`.execute(
      db,
    );
    const holding: string[] = [];
    for (const { name } of tables.rows) {
      const { rows } = await sql`
        select 1 from ${sql.id(name)} found
        where strpos(found::text, ${text}) + strpos(found::text, ${Buffer.from(text).toString('hex')}) > 0`.execute(
        db,
      );
      if (rows.length > 0) holding.push(name);
    }
    return holding;
  });
