/** Every query runs in a scope: one transaction, under a role that limits what it can see. */
import { type RawBuilder, sql } from 'kysely';
import type { Reader } from '../mask-blocked';
import { Refusal, notFound } from '../refusal';
import type { Services } from '../services';
import type { Db } from './query-builder';

export interface Scope {
  db: Db;
  now: Date;
  services: Services;
  /** What `defineBatch` has gathered so far. */
  batches: Map<(db: Db, items: never[]) => Promise<unknown>, unknown[]>;
}

/** Sees one club. Its queries need no filter on `club_id`, and its inserts get that by default. */
export interface ClubScope extends Scope {
  clubId: string;
  zone: string;
  /** The club's version when the scope began. */
  version: number;
}

export interface MemberScope extends ClubScope, Reader {
  accountId: string;
  memberId: string;
  sessionId: string;
  confirmed: boolean;
  isAdmin: boolean;
}

/**
 * `read` sees one snapshot and cannot write. `write` takes the club's lock first, so a club's
 * writes happen one at a time. `unlocked` is for writes that cannot change who or what is free.
 */
export type Mode = 'read' | 'write' | 'unlocked';

const begin = (mode: Mode) =>
  sql.raw(mode === 'read' ? 'begin isolation level repeatable read read only' : 'begin');

/** For writes that the transaction itself never reads: they go as one, just before the commit. */
export function defineBatch<Item>(write: (db: Db, items: Item[]) => Promise<unknown>) {
  return ({ batches }: Scope, item: Item): void => {
    const items = batches.get(write) ?? [];
    items.push(item);
    batches.set(write, items);
  };
}

/** Beginning and choosing the role share one round trip, which is why `opening` has no parameters. */
function transaction<Opened, T>(
  services: Services,
  mode: Mode,
  opening: RawBuilder<unknown>,
  work: (scope: Scope, opened: Opened | undefined) => T | Promise<T>,
): Promise<T> {
  return services.database.connection().execute(async (db) => {
    try {
      const { rows } = await sql<Opened>`${begin(mode)}; ${opening}`.execute(db);
      const scope: Scope = { db, now: services.now(), services, batches: new Map() };
      const result = await work(scope, rows[0]);
      for (const [write, items] of scope.batches) await write(db, items as never[]);
      // Postgres answers a commit after a failed statement with a rollback, and no error.
      const ending = await sql<{ command: string }>`commit`.execute(db);
      if (ending.rows[0]?.command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      return result;
    } catch (error) {
      // On a broken link the rollback fails too, and the first error says more.
      await sql`rollback`.execute(db).catch(() => undefined);
      throw error;
    }
  });
}

const asSystem = ({ connection }: Services) => sql.raw(`set local role ${connection.systemRole()}`);

/** Across clubs: for sign-in, registration, jobs and the operator. */
export function inSystem<T>(
  services: Services,
  work: (scope: Scope) => T | Promise<T>,
): Promise<T> {
  return transaction(services, 'unlocked', asSystem(services), work);
}

type Entered = Pick<ClubScope, 'zone' | 'version'>;

const entering = (clubId: string, mode: Mode) =>
  sql<Entered>`select * from enter_club(${sql.lit(clubId)}, ${sql.lit(mode === 'write')})`;

/** In one club, on nobody's behalf: for jobs and the operator. */
export function inClub<T>(
  services: Services,
  clubId: string,
  mode: Mode,
  work: (scope: ClubScope) => Promise<T>,
): Promise<T> {
  return transaction<Entered, T>(services, mode, entering(clubId, mode), (scope, entered) => {
    if (!entered) throw notFound();
    return work({ ...scope, ...entered, clubId });
  });
}

/** Takes a club's lock and does part of a system transaction inside that club. */
export async function visitClub<T>(
  scope: Scope,
  clubId: string,
  work: (scope: ClubScope) => Promise<T>,
): Promise<T> {
  const [entered] = (await entering(clubId, 'write').execute(scope.db)).rows;
  if (!entered) throw notFound();
  const result = await work({ ...scope, ...entered, clubId });
  await sql`${asSystem(scope.services)}; set local clubmatch.club_id = ''`.execute(scope.db);
  return result;
}

type Admitted = Omit<MemberScope, keyof Scope | 'sessionId'> & { active: boolean };

/** The refusal for a membership that has ended or is out of use. It names the club and whom to ask. */
export async function inactiveMembership(
  { db }: Scope,
  { clubId, memberId }: Pick<MemberScope, 'clubId' | 'memberId'>,
): Promise<Refusal> {
  const { name, contactEmail, confirmed } = await db
    .selectFrom('member')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['club.name', 'contactEmail', 'confirmed'])
    .where('clubId', '=', clubId)
    .where('member.id', '=', memberId)
    .executeTakeFirstOrThrow();
  const whomToAsk = contactEmail ? 'ask_contact' : 'ask_admin';
  const reason = confirmed ? whomToAsk : 'never_confirmed';
  const values = { club: name, contact: contactEmail ?? '', reason };
  return new Refusal('membership_inactive', { values });
}

/** On behalf of a signed-in member. Refuses an ended session, and an inactive or unconfirmed member. */
export function inSession<T>(
  services: Services,
  sessionId: string,
  mode: Mode,
  work: (scope: MemberScope) => Promise<T>,
  { evenUnconfirmed = false } = {},
): Promise<T> {
  const opening = sql`select * from admit(${sql.lit(sessionId)}, ${sql.lit(mode === 'write')})`;
  return transaction<Admitted, T>(services, mode, opening, async (scope, admitted) => {
    if (!admitted) throw new Refusal('signed_out');
    if (!admitted.active) throw await inactiveMembership(scope, admitted);
    if (!admitted.confirmed && !evenUnconfirmed) throw new Refusal('unconfirmed');
    return work({ ...scope, ...admitted, sessionId });
  });
}
