import { randomUUID } from 'node:crypto';
import type { Registration, Tokens } from '@clubmatch/contract/accounts';
import { sql } from 'kysely';
import { inSystem } from '../../platform/database/scopes';
import type { Services } from '../../platform/services';
import { type TestClub, apiAt, nextFederationNo } from '../../testing/scenario';
import type { TestServer } from '../../testing/test-server';
import { invitationSecret } from '../clubs/invitation';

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

export const PASSWORD = 'a long enough password';

const signedIn = ({ url }: TestServer, { accessToken, refreshToken }: Tokens) => ({
  api: apiAt(url, () => Promise.resolve(accessToken)),
  accessToken,
  refreshToken,
});

export const registration = (federationNo: string): Registration => ({
  federationNo,
  email: `${randomUUID()}@example.org`,
  password: PASSWORD,
  acceptsRules: true,
  language: 'nl',
  device: 'phone',
});

export const registerAs = async (
  server: TestServer,
  federationNo: string,
  more: Partial<Registration> = {},
) =>
  signedIn(
    server,
    await server.stranger.accounts.register({ ...registration(federationNo), ...more }),
  );

/** Through the club's invitation link, which confirms the member. */
export const registerInvited = async (
  server: TestServer,
  club: TestClub,
  federationNo: string,
  more: Partial<Registration> = {},
) => registerAs(server, federationNo, { invitation: await club.act(invitationSecret), ...more });

export const signInAs = async (server: TestServer, email: string, password = PASSWORD) =>
  signedIn(server, await server.stranger.accounts.signIn({ email, password, device: 'phone' }));

/** The tables in which a text can be read: as bytes, or in any case and without accents. */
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
        where strpos(searchable(found::text), searchable(${text})) + strpos(found::text, ${Buffer.from(text).toString('hex')}) > 0`.execute(
        db,
      );
      if (rows.length > 0) holding.push(name);
    }
    return holding;
  });
