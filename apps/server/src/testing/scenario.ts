/** Builders that put a club and its members straight into the database. */
import { randomUUID } from 'node:crypto';
import { type Contract, contract } from '@clubmatch/contract';
import type { Language } from '@clubmatch/domain/languages';
import { type Sport, sports } from '@clubmatch/domain/sports';
import { DEFAULT_ZONE } from '@clubmatch/domain/zone';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import {
  type ClubScope,
  type MemberScope,
  inClub,
  inSession,
  inSystem,
  visitClub,
} from '../platform/database/scopes';
import type { Server } from '../server';

export type Api = ContractRouterClient<Contract>;
export type TestClub = Awaited<ReturnType<typeof buildClub>>;
export type TestMember = Awaited<ReturnType<TestClub['member']>>;

export function apiAt(url: string, token?: () => Promise<string>): Api {
  const headers = async () => (token ? { authorization: `Bearer ${await token()}` } : {});
  return createORPCClient(new OpenAPILink(contract, { url: `${url}/api`, headers }));
}

let lastNumber = 70_000_000;
export const nextFederationNo = () => String(++lastNumber);

interface MemberOptions {
  name?: string;
  /** Self-rated level by sport. Without it, the member plays everything at level 3. */
  sports?: Partial<Record<Sport, number>>;
  admin?: boolean;
  language?: Language;
}

export async function buildClub(
  { services, tokens, url }: Server & { url: string },
  { name = 'TV De Smash', zone = DEFAULT_ZONE } = {},
) {
  const clubId = randomUUID();
  await inSystem(services, ({ db, now }) =>
    db
      .insertInto('club')
      .values({ id: clubId, name, city: 'Utrecht', zone, createdAt: now })
      .execute(),
  );

  async function member(options: MemberOptions = {}) {
    const [id, accountId, sessionId] = [randomUUID(), randomUUID(), randomUUID()];
    const federationNo = nextFederationNo();
    const { name = `Member ${federationNo}`, admin = false, language = 'en' } = options;
    const levels = options.sports ?? { tennis: 3, padel: 3, pickleball: 3 };
    const email = `${accountId}@example.org`;

    await inSystem(services, async (scope) => {
      const { db, now: createdAt } = scope;
      await db
        .insertInto('account')
        .values({ id: accountId, email, passwordHash: '', createdAt })
        .execute();
      await visitClub(scope, clubId, async () => {
        await db
          .insertInto('listEntry')
          .values({ federationNo, fullName: name, isAdmin: admin })
          .execute();
        await db
          .insertInto('member')
          .values({ id, accountId, federationNo, displayName: name, language, createdAt })
          .execute();
        for (const sport of sports) {
          const selfLevel = levels[sport];
          if (selfLevel)
            await db
              .insertInto('sportProfile')
              .values({ memberId: id, sport, selfLevel })
              .execute();
        }
      });
      await db
        .insertInto('session')
        .values({ id: sessionId, accountId, clubId, memberId: id, createdAt })
        .execute();
    });

    // Signed anew for each call, so that moving the clock signs nobody out.
    const token = () => tokens.sign(sessionId);
    return {
      id,
      name,
      email,
      federationNo,
      accountId,
      sessionId,
      token,
      api: apiAt(url, token),
      act: <T>(work: (scope: MemberScope) => Promise<T>) =>
        inSession(services, sessionId, 'write', work),
    };
  }

  return {
    id: clubId,
    name,
    zone,
    member,
    /** Runs as the restricted role, inside this club. */
    act: <T>(work: (scope: ClubScope) => Promise<T>) => inClub(services, clubId, 'write', work),
  };
}
