/**
 * Six members do random things, and four promises are checked after each step.
 * `MODEL_SEEDS=a,b,c MODEL_STEPS=300` plays other and longer runs.
 */
import { expect, onTestFailed, test } from 'vitest';
import { setUpWorld } from '../testing/world';
import { ACTS, EAGERNESS } from './acts.testing';
import {
  type Offer,
  expectOnePlanAtATime,
  expectToSucceed,
  expectToldOfEndings,
  offersTo,
  rehearse,
  watchNotices,
} from './checks.testing';
import { plansOf } from './plans.testing';
import { type Stage, setStage } from './stage.testing';

const SEEDS = (process.env.MODEL_SEEDS ?? 'clubmatch').split(',');
const STEPS = Number(process.env.MODEL_STEPS ?? 100);
/** Each offer is rehearsed when it first appears, and this many older ones again at every step. */
const REHEARSED_AGAIN = 3;

const world = setUpWorld();

/** A refusal is an answer like any other here, but a failure of the server is not. */
function ignoreRefusal(error) {
  if (!(error.status >= 400 && error.status < 500)) throw error;
}

function drawStep(stage: Stage) {
  const { random, phones } = stage;
  const offers = phones.flatMap(offersTo);
  const names = [
    ...Object.entries(ACTS).flatMap(([name, [weight]]) => Array(weight).fill(name)),
    ...[...new Set(offers.map(({ name }) => name))]
      .sort()
      .flatMap((name) => Array(EAGERNESS[name] ?? 1).fill(name)),
  ];
  const name = random.pick(names);
  if (name in ACTS) {
    const phone = random.pick(phones);
    return { name, phone, run: async () => ACTS[name][1](phone, stage), mayBeRefused: true };
  }
  const offer = random.pick(offers.filter((each) => each.name === name));
  return {
    ...offer,
    run: () => expectToSucceed(offer, offer.phone.api, stage),
    mayBeRefused: false,
  };
}

test.each(SEEDS)(
  'no plan clashes, fails, vanishes unseen or goes stale (seed %s)',
  async (seed) => {
    const stage = await setStage(world, seed);
    const { phones, random } = stage;
    const newNotices = watchNotices(stage);
    const rehearsed = new Set<string>();
    const keyOf = ({ phone, plan, name }: Offer) => `${phone.id} ${plan.id} ${name}`;
    const story: string[] = [];
    onTestFailed(() => console.error(`The last steps:\n${story.slice(-25).join('\n')}`));
    // Setting the stage has changed what the first phones hold.
    for (const phone of phones) await phone.expectCurrent({ clockMoved: false });

    for (let step = 0; step < STEPS; step++) {
      const before = new Map(phones.map((phone) => [phone, plansOf(phone)]));
      const then = world.clock.now();
      const { name, phone: actor, run, mayBeRefused } = drawStep(stage);
      story.push(`${then.toISOString()} ${actor.name}: ${name}`);
      await (mayBeRefused ? run().catch(ignoreRefusal) : run());
      const now = world.clock.now();
      const clockMoved = now > then;
      await world.jobs.runDue();

      await Promise.all(phones.map((phone) => phone.expectCurrent({ clockMoved })));
      const notices = await newNotices();
      for (const phone of phones) {
        expectOnePlanAtATime(phone);
        if (phone !== actor || clockMoved)
          expectToldOfEndings(phone, before.get(phone) ?? [], notices, now);
      }

      const offers = phones.flatMap(offersTo);
      const again = random.shuffle(offers.filter((offer) => rehearsed.has(keyOf(offer))));
      const fresh = offers.filter((offer) => !rehearsed.has(keyOf(offer)));
      for (const offer of [...fresh, ...again.slice(0, REHEARSED_AGAIN)]) {
        await rehearse(offer, stage);
        rehearsed.add(keyOf(offer));
      }

      const viewer = random.pick(phones);
      const opened = random.pick(plansOf(viewer).filter(({ screen }) => screen));
      if (opened) await viewer.show([opened.screen, { id: opened.id }]);
    }

    for (const phone of phones) phone.close();
    const kinds = new Set([...rehearsed].map((key) => key.split(' ')[2].split('.')[0]));
    expect([...kinds]).toEqual(expect.arrayContaining(['challenge', 'game', 'match']));
  },
  STEPS * 3000,
);
