import { addDays } from '@clubmatch/domain/dates';
import { expect, onTestFinished, test } from 'vitest';
import { openConnection } from '../../platform/database/connection';
import { startTestServer } from '../../testing/test-server';
import { setUpWorld } from '../../testing/world';
import { having } from './scene-testing';
import { ASSUMPTIONS, playSeason } from './season-testing';
import { TUESDAYS } from './testing';

const world = setUpWorld();

test.each([
  { regulars: 6, courts: 1 },
  { regulars: 9, courts: 2 },
])(
  'a season of $regulars regulars is fair, and has each date once, on two servers that restart',
  async (size) => {
    const start = async () => startTestServer(await openConnection(world), { clock: world.clock });
    let [second, restartedIn] = [await start(), 0];
    onTestFinished(() => second.stop());
    async function runJobs(week) {
      if (week >= restartedIn + 7) {
        await second.stop();
        [second, restartedIn] = [await start(), week];
      }
      await Promise.all([world.jobs.runDue(), second.jobs.runDue()]);
    }
    const { club, regulars, weeks } = await playSeason(world, { ...size, seed: 1, runJobs });

    const days = Array.from({ length: ASSUMPTIONS.weeks }, (_, week) =>
      addDays(TUESDAYS.firstDate, 7 * week),
    );
    expect(weeks.map(({ ended }) => ended.start.slice(0, 16))).toEqual(
      days.map((day) => `${day}T19:30`),
    );
    const stored = await club.act(({ db }) =>
      db
        .selectFrom('game')
        .select('seriesDate')
        .where('seriesId', 'is not', null)
        .orderBy('startsAt')
        .execute(),
    );
    expect(stored.map(({ seriesDate }) => seriesDate)).toEqual(days);

    // Counted here from what members saw, and not by the product's own counts.
    const sitOuts = new Map(regulars.map(({ id }) => [id, 0]));
    for (const { placed, ended } of weeks) {
      expect(placed.courts.length).toBeLessThanOrEqual(size.courts);
      for (const sitter of having(placed, 'sittingOut'))
        for (const player of having(placed, 'playing'))
          expect(sitOuts.get(player), placed.start).toBeGreaterThanOrEqual(sitOuts.get(sitter));
      if (ended.status === 'off') continue;
      const fellThrough = ended.courts.filter(({ off }) => off);
      const unlucky = fellThrough.flatMap(({ teams }) =>
        [...teams.a, ...teams.b].map(({ id }) => id),
      );
      for (const id of [...having(ended, 'sittingOut'), ...unlucky])
        if (sitOuts.has(id)) sitOuts.set(id, sitOuts.get(id) + 1);
    }
    expect(Math.max(...sitOuts.values())).toBeGreaterThan(0);
    expect(weeks.map(({ filledBy }) => filledBy)).toEqual(
      expect.arrayContaining(['regulars', 'reserves']),
    );
  },
  180_000,
);
