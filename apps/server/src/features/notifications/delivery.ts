/** Push, as a reader of notices. Its jobs hold ids only: no words, and no address of a device. */
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { pathAs } from '@clubmatch/domain/joining';
import { sql } from 'kysely';
import { type Scope, inClub, inSystem } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import type { Outcome } from '../../platform/push/push-sender';
import { pushSender } from '../../platform/push/senders';
import type { Services } from '../../platform/services';
import './carried-over';
import { selectNotices, shorten, wordNotices } from './wording';

/** Keeps a push under the 4,096 bytes that both services take, whatever its characters. */
const LONGEST = 240;
const MOST_RETRIES = 6;
const FIRST_RETRY = 15_000;
/** Expo has a receipt ready after 15 minutes. */
const RECEIPT_DELAY = 15 * MINUTE;
const MOST_RECEIPT_CHECKS = 4;

/** One notice on one device. */
interface Target {
  noticeId: string;
  deviceId: string;
}

interface Attempt {
  clubId: string;
  retries: number;
}

interface Delivery extends Attempt {
  noticeIds: string[];
  /** On a later try: only these still need it. */
  only?: Target[];
}

interface Receipts extends Attempt {
  tickets: (Target & { id: string })[];
  checks: number;
}

/** Where an account has several members, a push names whose it is: the person, or else the club. */
const addressee = sql<string | null>`(
  select case
    when count(distinct federation_no) > 1 then member.display_name
    when count(*) > 1 then club.name end
  from member other where other.account_id = member.account_id and ended_at is null)`;

/** A sign-in whose own member was suspended or deactivated looks signed out on its device. */
const isSignedIn = sql<boolean>`exists (
  select from member used join list_entry entry using (club_id, federation_no)
  where (used.club_id, used.id) = (session.club_id, session.member_id)
    and ended_at is null and active and not suspended)`;

/**
 * A device gets the pushes of all its account's members. This is read when a push goes out, so that
 * a sign-out or a switch in between still stops it.
 */
const devicesFor = ({ db }: Scope, { clubId, noticeIds }: Delivery) =>
  db
    .selectFrom('notice')
    .innerJoin('activeMember as member', (join) =>
      join.onRef('member.clubId', '=', 'notice.clubId').onRef('member.id', '=', 'notice.memberId'),
    )
    .innerJoin('session', 'session.accountId', 'member.accountId')
    .innerJoin('pushDevice', 'pushDevice.sessionId', 'session.id')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['notice.id as noticeId', 'pushDevice.id as deviceId', 'address', 'p256dh', 'auth'])
    .select(
      sql<string[]>`array(
        select kind::text from muted_notice muted
        where (muted.club_id, muted.member_id) = (member.club_id, member.id))`.as('muted'),
    )
    .select(['notice.memberId', addressee.as('addressee')])
    .where(isSignedIn)
    .where('club.affiliated', '=', true)
    .where('notice.clubId', '=', clubId)
    .where('notice.id', '=', sql<string>`any(${noticeIds})`)
    .execute();

async function pushesFor(services: Services, delivery: Delivery) {
  const { clubId, only } = delivery;
  const devices = (await inSystem(services, (scope) => devicesFor(scope, delivery))).filter(
    ({ noticeId, deviceId }) =>
      !only || only.some((target) => target.noticeId === noticeId && target.deviceId === deviceId),
  );
  if (devices.length === 0) return [];
  const worded = await inClub(services, clubId, 'read', async (scope) => {
    const ids = sql<string>`any(${devices.map(({ noticeId }) => noticeId)})`;
    return wordNotices(scope, await selectNotices(scope).where('notice.id', '=', ids).execute());
  });
  const notices = new Map(worded.map((notice) => [notice.id, notice]));
  return devices.flatMap(
    ({ noticeId, deviceId, address, p256dh, auth, muted, memberId, addressee }) => {
      const notice = notices.get(noticeId);
      if (!notice || muted.includes(notice.type.kind)) return [];
      const device = { address, keys: p256dh && auth ? { p256dh, auth } : null };
      const title = addressee ? `${addressee}: ${notice.title}` : notice.title;
      const path = addressee ? pathAs({ clubId, memberId }, notice.path) : notice.path;
      const push = { title: shorten(title, LONGEST), body: shorten(notice.body, LONGEST), path };
      return [{ target: { noticeId, deviceId }, push: { ...push, device } }];
    },
  );
}

type Result = Outcome & { target: Target };

/** Forgets the devices that are gone, and tries again later on those that were busy. */
async function followUp(scope: Scope, { clubId, retries }: Attempt, results: Result[]) {
  const gone = results.filter(({ status }) => status === 'gone');
  if (gone.length > 0)
    await scope.db
      .deleteFrom('pushDevice')
      .where('id', '=', sql<string>`any(${gone.map(({ target }) => target.deviceId)})`)
      .execute();

  const busy = results.filter((result) => result.status === 'retry');
  if (busy.length === 0) return;
  if (retries >= MOST_RETRIES)
    return scope.services.log.warn({ devices: busy.length }, 'gave up on a push');
  const asked = busy.map(({ notBeforeMs = 0 }) => notBeforeMs);
  const delay = Math.min(Math.max(FIRST_RETRY * 2 ** retries, ...asked), HOUR);
  const only = busy.map(({ target }) => target);
  pushNotices.enqueue(
    scope,
    { clubId, noticeIds: only.map(({ noticeId }) => noticeId), only, retries: retries + 1 },
    new Date(+scope.now + delay),
  );
}

function awaitReceipts(scope: Scope, receipts: Receipts): void {
  if (receipts.tickets.length === 0 || receipts.checks >= MOST_RECEIPT_CHECKS) return;
  const delay = RECEIPT_DELAY * 2 ** receipts.checks;
  checkReceipts.enqueue(scope, receipts, new Date(+scope.now + delay));
}

async function deliver(services: Services, delivery: Delivery): Promise<void> {
  const pushes = await pushesFor(services, delivery);
  if (pushes.length === 0) return;
  const outcomes = await pushSender(services).send(pushes.map(({ push }) => push));
  const results = pushes.flatMap(({ target }, index) => {
    const outcome = outcomes[index];
    return outcome ? [{ ...outcome, target }] : [];
  });
  const tickets = results.flatMap(({ target, ...outcome }) =>
    outcome.status === 'accepted' && outcome.receiptId
      ? [{ ...target, id: outcome.receiptId }]
      : [],
  );
  await inSystem(services, async (scope) => {
    await followUp(scope, delivery, results);
    const { clubId, retries } = delivery;
    awaitReceipts(scope, { clubId, retries, tickets, checks: 0 });
  });
}

export const pushNotices = defineJob('deliver notice', deliver);

export const checkReceipts = defineJob<Receipts>(
  'check push receipts',
  async (services, { tickets, checks, ...attempt }) => {
    const receipts = await pushSender(services).receipts(tickets.map(({ id }) => id));
    const results = tickets.flatMap(({ id, ...target }) => {
      const outcome = receipts.get(id);
      return outcome ? [{ ...outcome, target }] : [];
    });
    const unknown = tickets.filter(({ id }) => !receipts.has(id));
    await inSystem(services, async (scope) => {
      await followUp(scope, attempt, results);
      awaitReceipts(scope, { ...attempt, tickets: unknown, checks: checks + 1 });
    });
  },
);
