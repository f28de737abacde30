import type { Contract } from '@clubmatch/contract';
import type { ContractRouterClient } from '@orpc/contract';
import { type AnyRouter, createRouterClient } from '@orpc/server';
import { asMember } from '../database/as-member';
import { inClub } from '../database/scopes';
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
    inClub(services, clubId, mode, async (scope) => work(await asMember(scope, memberId)));
  const client: unknown = createRouterClient(router, { context: { services, onBehalf } });
  return client as ContractRouterClient<Contract>;
}
