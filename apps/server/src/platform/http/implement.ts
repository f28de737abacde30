/** The three ways to implement a route of the contract. */
import { contract } from '@clubmatch/contract';
import { NAMES_THE_BLOCKED, OPEN_TO_UNCONFIRMED } from '@clubmatch/contract/access';
import { BACKGROUND_HEADER } from '@clubmatch/contract/outline';
import type { RouteMeta } from '@clubmatch/contract/route';
import { implement } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type MemberScope, type Mode, inSession } from '../database/scopes';
import { type Reader, maskBlocked } from '../mask-blocked';
import { Refusal, notFound } from '../refusal';
import type { Services } from '../services';
import type { AccessTokens } from './access-tokens';
import { backgroundOf } from './background';
import { declaredInputOnly } from './declared-input';
import { declaredOutputOnly } from './declared-output';

export type Transact = <T>(mode: Mode, work: (scope: MemberScope) => Promise<T>) => Promise<T>;

export interface RequestContext {
  services: Services;
  tokens: AccessTokens;
  request: FastifyRequest;
  reply: FastifyReply;
  /** From `apiAs`, whose calls have no request and no sign-in. */
  onBehalf?: Transact;
}

/** For a public route. The handler opens the scopes that it needs. */
export const forAnyone = implement(
  declaredInputOnly(declaredOutputOnly(contract)),
).$context<RequestContext>();

function transactor(
  { services, request, onBehalf }: RequestContext,
  path: readonly string[],
  meta: Partial<RouteMeta>,
): Transact {
  if (onBehalf && meta.access === 'member') return onBehalf;
  if (onBehalf) throw new Refusal('admins_only');
  const evenUnconfirmed = OPEN_TO_UNCONFIRMED.includes(path.join('.'));
  return (mode, work) => {
    const { sessionId } = request;
    if (!sessionId) throw new Refusal('signed_out');
    const ifAllowed = (scope: MemberScope) => {
      // Whoever gave up while this waited for the database reads no reply. A write is still made.
      if (request.method === 'GET' && request.socket.destroyed) throw notFound();
      if (meta.access === 'admin' && !scope.isAdmin) throw new Refusal('admins_only');
      return work(scope);
    };
    const run = () => inSession(services, sessionId, mode, ifAllowed, { evenUnconfirmed });
    const mayWait = request.method === 'GET' && BACKGROUND_HEADER in request.headers;
    return mayWait ? backgroundOf(services).read(run) : run();
  };
}

/** Every reply to a member passes here. Admin routes name everybody, since admins judge reports. */
function masked<Result extends { output: unknown }>(
  result: Result,
  reader: Reader,
  path: readonly string[],
  meta: Partial<RouteMeta>,
): Result {
  if (meta.access === 'admin' || NAMES_THE_BLOCKED.includes(path.join('.'))) return result;
  return { ...result, output: maskBlocked(result.output, reader) };
}

/** For a member's or an admin's route. The whole handler is one transaction: `context.scope`. */
export const forMember = forAnyone.use(({ context, path, procedure, next }) => {
  const { route, meta } = procedure['~orpc'];
  const mode = route.method === 'GET' ? 'read' : meta.unlocked ? 'unlocked' : 'write';
  const transact = transactor(context, path, meta);
  return transact(mode, async (scope) =>
    masked(await next({ context: { scope } }), scope, path, meta),
  );
});

/**
 * For a member's or an admin's route with slow work, such as hashing or reading a file, which must
 * hold neither a lock nor the embedded database. It opens its transactions with `context.transact`.
 */
export const forSlowWork = forAnyone.use(async ({ context, path, procedure, next }) => {
  const { meta } = procedure['~orpc'];
  const transact = transactor(context, path, meta);
  const caller = await transact('read', ({ db: _ended, ...known }) => Promise.resolve(known));
  return masked(await next({ context: { caller, transact } }), caller, path, meta);
});
