import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import type { Language } from '@clubmatch/domain/languages';
import type { NoticeKind } from '@clubmatch/domain/notices';
import { sql } from 'kysely';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import type { Outcome } from '../../platform/push/push-sender';
import { pushSender } from '../../platform/push/senders';
import type { Services } from '../../platform/services';

const MOST_RETRIES = 6;
const FIRST_RETRY = 15_000;
/** Expo has a receipt ready after 15 minutes. */
const RECEIPT_DELAY = 15 * MINUTE;
const MOST_RECEIPT_CHECKS = 4;

export interface Words {
  title: string;
  body: string;
}

interface Delivery {
  clubId: string;
  memberIds: string[];
  kind: NoticeKind;
  words: Record<Language, Words>;
  path: string;
  /** The member whose name or text the words hold. They go when that member is erased. */
  quotes?: string;
  /** On a later try: only these devices still need it. */
  retry?: { addresses: string[]; count: number };
}

/** Read when a push goes out, so that a sign-out or a switch in between still stops it. */
function devicesFor({ db }: Scope, { clubId, memberIds, kind, retry }: Delivery) {
  const muted = db
    .selectFrom('mutedNotice')
    .select('memberId')
    .where('clubId', '=', clubId)
    .where('memberId', '=', sql.ref<string>('member.id'))
    .where('kind', '=', kind);
  return db
    .selectFrom('activeMember as member')
    .innerJoin('session', (join) =>
      join
        .onRef('session.clubId', '=', 'member.clubId')
        .onRef('session.memberId', '=', 'member.id'),
    )
    .innerJoin('pushDevice', 'pushDevice.sessionId', 'session.id')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['address', 'p256dh', 'auth', 'member.language'])
    .where('club.affiliated', '=', true)
    .where('member.clubId', '=', clubId)
    .where('member.id', '=', sql<string>`any(${memberIds})`)
    .where((row) => row.not(row.exists(muted)))
    .$if(retry !== undefined, (query) =>
      query.where('address', '=', sql<string>`any(${retry?.addresses})`),
    )
    .$narrowType<{ language: Language }>()
    .execute();
}

/** Keeps a push under the 4,096 bytes that both services take, whatever its characters. */
function shorten(text: string) {
  const characters = [...text];
  return characters.length > 240 ? `${characters.slice(0, 239).join('')}…` : text;
}

type Result = Outcome & { address: string };

/** Forgets the devices that are gone, and tries again later on those that were busy. */
async function followUp(scope: Scope, delivery: Delivery, results: Result[]) {
  const gone = results.filter(({ status }) => status === 'gone').map(({ address }) => address);
  if (gone.length > 0)
    await scope.db
      .deleteFrom('pushDevice')
      .where('address', '=', sql<string>`any(${gone})`)
      .execute();

  const busy = results.filter((result) => result.status === 'retry');
  if (busy.length === 0) return;
  const count = (delivery.retry?.count ?? 0) + 1;
  if (count > MOST_RETRIES)
    return scope.services.log.warn({ devices: busy.length }, 'gave up on a push');
  const asked = busy.map(({ notBeforeMs = 0 }) => notBeforeMs);
  const delay = Math.min(Math.max(FIRST_RETRY * 2 ** (count - 1), ...asked), HOUR);
  const retry = { addresses: busy.map(({ address }) => address), count };
  deliverNotice.enqueue(scope, { ...delivery, retry }, new Date(+scope.now + delay));
}

export async function deliver(services: Services, delivery: Delivery): Promise<void> {
  const devices = await inSystem(services, (scope) => devicesFor(scope, delivery));
  if (devices.length === 0) return;
  const pushes = devices.map(({ address, p256dh, auth, language }) => ({
    title: shorten(delivery.words[language].title),
    body: shorten(delivery.words[language].body),
    path: delivery.path,
    device: { address, keys: p256dh && auth ? { p256dh, auth } : null },
  }));
  const outcomes = await pushSender(services).send(pushes);
  const results = devices.flatMap(({ address }, index) => {
    const outcome = outcomes[index];
    return outcome ? [{ ...outcome, address }] : [];
  });
  const tickets = results.flatMap(({ address, ...outcome }) =>
    outcome.status === 'accepted' && outcome.receiptId ? [{ id: outcome.receiptId, address }] : [],
  );
  await inSystem(services, async (scope) => {
    await followUp(scope, delivery, results);
    awaitReceipts(scope, { delivery, tickets, checks: 0 });
  });
}

interface Receipts {
  delivery: Delivery;
  tickets: { id: string; address: string }[];
  checks: number;
}

function awaitReceipts(scope: Scope, receipts: Receipts): void {
  if (receipts.tickets.length === 0 || receipts.checks >= MOST_RECEIPT_CHECKS) return;
  const delay = RECEIPT_DELAY * 2 ** receipts.checks;
  checkReceipts.enqueue(scope, receipts, new Date(+scope.now + delay));
}

export const deliverNotice = defineJob('deliver notice', deliver);

export const checkReceipts = defineJob<Receipts>(
  'check push receipts',
  async (services, { delivery, tickets, checks }) => {
    const receipts = await pushSender(services).receipts(tickets.map(({ id }) => id));
    const results = tickets.flatMap(({ id, address }) => {
      const outcome = receipts.get(id);
      return outcome ? [{ ...outcome, address }] : [];
    });
    const unknown = tickets.filter(({ id }) => !receipts.has(id));
    await inSystem(services, async (scope) => {
      await followUp(scope, delivery, results);
      awaitReceipts(scope, { delivery, tickets: unknown, checks: checks + 1 });
    });
  },
);
