/** The three ways to implement a route of the contract. */
import { contract } from '@clubmatch/contract';
import type { RouteMeta } from '@clubmatch/contract/route';
import { implement } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type MemberScope, type Mode, inSession } from '../database/scopes';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { AccessTokens } from './access-tokens';
import { declaredOutputOnly } from './declared-output';

export interface RequestContext {
  services: Services;
  tokens: AccessTokens;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** For a public route. The handler opens the scopes that it needs. */
export const forAnyone = implement(declaredOutputOnly(contract)).$context<RequestContext>();

function transactor({ services, request }: RequestContext, meta: Partial<RouteMeta>) {
  return <T>(mode: Mode, work: (scope: MemberScope) => Promise<T>): Promise<T> => {
    if (!request.sessionId) throw new Refusal('signed_out');
    return inSession(services, request.sessionId, mode, (scope) => {
      if (meta.access === 'admin' && !scope.isAdmin) throw new Refusal('admins_only');
      return work(scope);
    });
  };
}

/** For a member's or an admin's route. The whole handler is one transaction: `context.scope`. */
export const forMember = forAnyone.use(({ context, procedure, next }) => {
  const { route, meta } = procedure['~orpc'];
  const mode = route.method === 'GET' ? 'read' : meta.unlocked ? 'unlocked' : 'write';
  return transactor(context, meta)(mode, async (scope) => next({ context: { scope } }));
});

/**
 * For a member's or an admin's route with slow work, such as hashing or reading a file, which must
 * hold neither a lock nor the embedded database. It opens its transactions with `context.transact`.
 */
export const forSlowWork = forAnyone.use(async ({ context, procedure, next }) => {
  const transact = transactor(context, procedure['~orpc'].meta);
  const caller = await transact('read', ({ db: _ended, ...known }) => Promise.resolve(known));
  return next({ context: { caller, transact } });
});
