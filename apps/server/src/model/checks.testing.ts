/** What must hold after every step, beside `expectCurrent` of each phone. */
import { overlaps, spanOf } from '@clubmatch/domain/moments';
import { createRouterClient } from '@orpc/server';
import { expect } from 'vitest';
import type { RequestContext, Transact } from '../platform/http/implement';
import { router } from '../router';
import type { Api } from '../testing/scenario';
import type { Phone } from './phone.testing';
import { type Plan, plansOf } from './plans.testing';
import type { Stage } from './stage.testing';

export function expectOnePlanAtATime(phone: Phone): void {
  const spans = plansOf(phone).flatMap(({ takes }) => (takes ? spanOf(takes) : []));
  const clashing = spans.filter((span, index) =>
    spans.slice(index + 1).some((other) => overlaps(span, other)),
  );
  expect(clashing, `${phone.name} has two plans at one time`).toEqual([]);
}

/** The notices that were left since this was last called. */
export function watchNotices({ club }: Stage) {
  const seen = new Set<string>();
  return async () => {
    const all = await club.act(({ db }) =>
      db.selectFrom('notice').select(['id', 'memberId', 'type', 'subjectId']).execute(),
    );
    return all.filter(({ id }) => !seen.has(id) && seen.add(id));
  };
}

type Notices = Awaited<ReturnType<ReturnType<typeof watchNotices>>>;

export function expectToldOfEndings(
  phone: Phone,
  before: Plan[],
  notices: Notices,
  now: Date,
): void {
  const own = notices.filter(({ memberId }) => memberId === phone.id);
  const stillOn = plansOf(phone).flatMap(({ id, endsWith }) => (endsWith ? id : []));
  const untold = before.filter(
    ({ id, endsWith, until }) =>
      endsWith &&
      !stillOn.includes(id) &&
      !(until && Date.parse(until) <= +now) &&
      !own.some(({ type, subjectId }) => subjectId === id || endsWith.includes(type)),
  );
  expect(
    untold.map(({ kind }) => kind),
    `${phone.name} lost a plan without a notice`,
  ).toEqual([]);
}

export interface Offer {
  phone: Phone;
  plan: Plan;
  /** Such as `match.cancel`. */
  name: string;
  take: Plan['offers'][number][1];
}

export const offersTo = (phone: Phone): Offer[] =>
  plansOf(phone).flatMap((plan) =>
    plan.offers.map(([action, take]) => ({ phone, plan, name: `${plan.kind}.${action}`, take })),
  );

/** Refusals that tell a member something that they need to know, and that no reply foresees. */
const EXPLAINED = ['too_many_challenges', 'too_many_games', 'court_booked_by_others'];

export async function expectToSucceed({ phone, name, take }: Offer, api: Api, stage: Stage) {
  await take(api, stage).catch((error: { code?: string }) => {
    if (EXPLAINED.includes(error.code ?? '')) return;
    throw new Error(`${phone.name} was offered ${name}, which failed with ${error.code}`, {
      cause: error,
    });
  });
}

/** Takes the action through its route, in a transaction that is then rolled back. */
export async function rehearse(offer: Offer, stage: Stage): Promise<void> {
  const rolledBack = new Error('This was only a rehearsal.');
  await offer.phone
    .act(async (scope) => {
      const onBehalf: Transact = (_mode, work) => work(scope);
      const context = { services: scope.services, onBehalf } as RequestContext;
      await expectToSucceed(offer, createRouterClient(router, { context }), stage);
      throw rolledBack;
    })
    .catch((error: unknown) => {
      if (error !== rolledBack) throw error;
    });
}
