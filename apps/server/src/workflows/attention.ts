/** What needs an admin's attention: as a list in Club admin, and as a notice when it is new. */
import { ATTENTION_SCREENS, type AttentionKind, attentionKinds } from '@clubmatch/domain/attention';
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import type { Language } from '@clubmatch/domain/languages';
import { readAdminIds } from '../features/clubs/admin-log';
import { bookingTrouble } from '../features/imports/booking-trouble';
import { countWaiting } from '../features/members/entries';
import { defineNotice, notify } from '../features/notifications/notices';
import { countDisputes } from '../features/results/disputes';
import { countReports } from '../features/safety/reports';
import { type ClubScope, type MemberScope, inClub, inSystem } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { defineRecurringJob } from '../platform/jobs/job';
import { listTroubles } from '../platform/troubles';

type Counts = Partial<Record<AttentionKind, number>>;

const oneOfEach = (kinds: AttentionKind[]): Counts =>
  Object.fromEntries(kinds.map((kind) => [kind, 1]));

/** What arises without anybody's act, so that only a regular check can tell admins of it. */
const countUnannounced = async (scope: ClubScope): Promise<Counts> => ({
  ...oneOfEach(listTroubles(scope.services).map(({ kind }) => kind)),
  ...oneOfEach(await bookingTrouble(scope)),
  juniors: await countWaiting(scope, 'without_consent'),
  addresses_refused: await countWaiting(scope, 'mail_refused'),
});

const itemsOf = (counts: Counts) =>
  attentionKinds.map((kind) => ({ kind, count: counts[kind] ?? 0 })).filter(({ count }) => count);

/** A report, a dispute and a registration send their own notices. */
const listAttention = async (scope: MemberScope) =>
  itemsOf({
    ...(await countUnannounced(scope)),
    no_public_url: Number(!scope.services.settings.hasPublicUrl),
    reports: await countReports(scope),
    unconfirmed: await countWaiting(scope, 'unconfirmed'),
    disputes: await countDisputes(scope),
  });

export const attentionRoutes = {
  attention: forMember.overview.attention.handler(async ({ context }) => ({
    items: await listAttention(context.scope),
  })),
};

const WORDS: Partial<Record<AttentionKind, Record<Language, string>>> = {
  feed_failing: {
    nl: 'De reserveringskoppeling werkt niet.',
    en: 'The booking feed is failing.',
  },
  feed_incomplete: {
    nl: 'Een deel van de reserveringskoppeling is niet te lezen.',
    en: 'Part of the booking feed cannot be read.',
  },
  bookings_stale: {
    nl: 'De reserveringen zijn verouderd. Leden zien niet welke banen vrij zijn.',
    en: 'The bookings are out of date. Members cannot see which courts are free.',
  },
  juniors: {
    nl: 'Een junior wacht op toestemming van een ouder.',
    en: "A junior is waiting for a guardian's consent.",
  },
  mail_failing: {
    nl: 'De server kan geen mail versturen.',
    en: 'The server cannot send e-mail.',
  },
  addresses_refused: {
    nl: 'De mailserver weigert een adres van de ledenlijst.',
    en: 'The mail server refuses an address on the member list.',
  },
  backup_failed: { nl: 'De back-up is mislukt.', en: 'The backup has failed.' },
};

const needsAttention = defineNotice<{ about: AttentionKind }>('club.attention', {
  kind: 'messages',
  opens: ({ about }) => ATTENTION_SCREENS[about] ?? '/admin',
  nl: ({ about }) => ['Aandacht nodig', WORDS[about]?.nl ?? 'Er is iets mis met de server.'],
  en: ({ about }) => ['Needs attention', WORDS[about]?.en ?? 'Something is wrong with the server.'],
});

/** A problem that comes back within this time is the same one, such as a feed that fails at times. */
const SAME_PROBLEM_WITHIN = 6 * HOUR;

export async function tellOfNewProblems(scope: ClubScope): Promise<void> {
  const { db, now } = scope;
  const [items, to] = [itemsOf(await countUnannounced(scope)), await readAdminIds(scope)];
  if (items.length === 0 || to.length === 0) return;
  const told = await db
    .deleteFrom('attentionTold')
    .where(
      'kind',
      'in',
      items.map(({ kind }) => kind),
    )
    .returningAll()
    .execute();
  for (const { kind, count } of items) {
    const last = told.find((each) => each.kind === kind);
    const isKnown = last && count <= last.count && +now - +last.lastSeenAt < SAME_PROBLEM_WITHIN;
    if (!isKnown) notify(scope, needsAttention, { to, values: { about: kind } });
  }
  await db
    .insertInto('attentionTold')
    .values(items.map((item) => ({ ...item, lastSeenAt: now })))
    .execute();
}

export const checkAttention = defineRecurringJob(
  'check attention',
  10 * MINUTE,
  async (services) => {
    const clubs = await inSystem(services, ({ db }) =>
      db.selectFrom('club').select('id').where('affiliated', '=', true).execute(),
    );
    for (const { id } of clubs) await inClub(services, id, 'write', tellOfNewProblems);
  },
);
