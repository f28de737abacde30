import type { Contract } from '@clubmatch/contract';
import type { Language } from '@clubmatch/domain/languages';
import type { ContractRouterClient } from '@orpc/contract';
import { type AnyRouter, createRouterClient } from '@orpc/server';
import { sql } from 'kysely';
import { inClub } from '../database/scopes';
import { notFound } from '../refusal';
import type { Services } from '../services';
import type { Transact } from './implement';

/**
 * The routes of a member, called inside this process for one who has no sign-in, such as the holder
 * of a link in a mail. They run with the same checks as over HTTP, and never with an admin's rights.
 */
export function apiAs(
  router: AnyRouter,
  services: Services,
  { clubId, memberId }: { clubId: string; memberId: string },
): ContractRouterClient<Contract> {
  const onBehalf: Transact = (mode, work) =>
    inClub(services, clubId, mode, async (scope) => {
      const member = await scope.db
        .selectFrom('activeMember')
        .select(sql<string>`account_id`.as('accountId'))
        .select(sql<Language>`language`.as('language'))
        .select(sql<string[]>`blocked_with(id)::text[]`.as('blockedIds'))
        .where('id', '=', memberId)
        .where(sql<boolean>`(select affiliated from club)`)
        .executeTakeFirstOrThrow(notFound);
      return work({
        ...scope,
        ...member,
        memberId,
        sessionId: '',
        confirmed: true,
        isAdmin: false,
      });
    });
  const client: unknown = createRouterClient(router, { context: { services, onBehalf } });
  return client as ContractRouterClient<Contract>;
}
