/** Sign-ins and their rotating refresh tokens. */
import { randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { sql } from 'kysely';
import { type Scope, inSystem, inactiveMembership } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type Credentials, authenticate } from './passwords';

/** A sign-in that goes unused for this long ends. */
export const IDLE_LIFETIME = KEPT_DAYS.signIn * DAY;
/**
 * An old refresh token stays good this long, for a request that was under way when another tab
 * renewed it.
 */
const GRACE = 2 * MINUTE;
const TOKENS_KEPT = 50;

export interface Grant {
  sessionId: string;
  refreshToken: string;
}

/** Who is asking, as far as a public route can tell. */
export interface Visitor {
  network: string;
  /** Null for the phone app. */
  browser: string | null;
}

export const newToken = () => randomBytes(32).toString('base64url');

async function grant({ db, now }: Scope, sessionId: string, generation: number): Promise<Grant> {
  const refreshToken = newToken();
  await db
    .insertInto('refreshToken')
    .values({ hash: digest(refreshToken), sessionId, generation, issuedAt: now })
    .execute();
  return { sessionId, refreshToken };
}

/** The memberships with which somebody can sign in, unconfirmed ones included. */
export const liveMemberships = ({ db }: Scope) =>
  db
    .selectFrom('member')
    .innerJoin('listEntry as entry', (join) =>
      join
        .onRef('entry.clubId', '=', 'member.clubId')
        .onRef('entry.federationNo', '=', 'member.federationNo'),
    )
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['member.clubId', 'member.id as memberId'])
    .where(
      sql<boolean>`member.ended_at is null and entry.active and not entry.suspended and club.affiliated`,
    );

export async function rememberMember({ db }: Scope, accountId: string, lastMemberId: string) {
  await db.updateTable('account').set({ lastMemberId }).where('id', '=', accountId).execute();
}

/** For an account that cannot sign in: the refusal that names the club that it was last in. */
async function whyNoMembership(scope: Scope, accountId: string): Promise<Refusal> {
  const last = await scope.db
    .selectFrom('member')
    .select(['clubId', 'id as memberId'])
    .where('accountId', '=', accountId)
    .orderBy('endedAt', 'desc')
    .executeTakeFirst();
  return last ? inactiveMembership(scope, last) : new Refusal('membership_inactive');
}

/**
 * Signs an account in as the member that it used last, unless its password was reset since it was
 * checked.
 */
export async function openSession(
  scope: Scope,
  account: { id: string; passwordHash: string },
  { browser }: Visitor,
): Promise<Grant> {
  const { db, now } = scope;
  const { lastMemberId } = await db
    .selectFrom('account')
    .select('lastMemberId')
    .where('id', '=', account.id)
    .where('passwordHash', '=', account.passwordHash)
    .forShare()
    .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
  const membership = await liveMemberships(scope)
    .where('member.accountId', '=', account.id)
    .orderBy(sql`member.id = ${lastMemberId}`, 'desc')
    .orderBy('member.confirmed', 'desc')
    .orderBy('member.createdAt', 'desc')
    .executeTakeFirst();
  if (!membership) throw await whyNoMembership(scope, account.id);
  const session = await db
    .insertInto('session')
    .values({ ...membership, accountId: account.id, browser, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return grant(scope, session.id, 0);
}

export async function signIn(
  services: Services,
  visitor: Visitor,
  credentials: Credentials,
): Promise<Grant> {
  const account = await authenticate(services, visitor.network, credentials);
  if (!account) throw new Refusal('wrong_credentials');
  return inSystem(services, (scope) => openSession(scope, account, visitor));
}

export async function endSession({ db }: Scope, sessionId: string): Promise<void> {
  await db.deleteFrom('session').where('id', '=', sessionId).execute();
}

/**
 * A token stays good until one of a later generation has been used, which proves that the reply
 * arrived. So two tabs, or a retry after a lost reply, sign nobody out. A token that turns up
 * after that is a copy in other hands, and ends the sign-in for both.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<Grant> {
  const hash = digest(refreshToken);
  // A refusal is handed out of the transaction, since throwing would undo the end of the sign-in.
  const outcome = await inSystem(services, async (scope) => {
    const { db, now } = scope;
    const token = await db
      .selectFrom('refreshToken')
      .innerJoin('session', 'session.id', 'sessionId')
      .select(['sessionId', 'clubId', 'memberId', 'generation', 'issuedAt', 'overtakenAt'])
      .where('hash', '=', hash)
      .forUpdate('session')
      .executeTakeFirst();
    if (!token) return new Refusal('signed_out');

    const { sessionId, generation } = token;
    const age = (time: Date | null) => now.getTime() - (time ?? now).getTime();
    const spent = age(token.issuedAt) >= IDLE_LIFETIME || age(token.overtakenAt) >= GRACE;
    const live = await liveMemberships(scope)
      .where('member.clubId', '=', token.clubId)
      .where('member.id', '=', token.memberId)
      .executeTakeFirst();
    if (spent || !live) {
      await endSession(scope, sessionId);
      return spent ? new Refusal('signed_out') : inactiveMembership(scope, token);
    }

    await sql`
      delete from refresh_token where hash in (
        select hash from refresh_token where session_id = ${sessionId} and hash <> ${hash}
        order by generation desc, issued_at desc offset ${TOKENS_KEPT})`.execute(db);
    await db
      .updateTable('refreshToken')
      .set({ overtakenAt: now })
      .where('sessionId', '=', sessionId)
      .where('generation', '<', generation)
      .where('overtakenAt', 'is', null)
      .execute();
    return grant(scope, sessionId, generation + 1);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
