import { HOUR } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inClub } from '../../platform/database/scopes';
import { setUpWorld } from '../../testing/world';
import { ratingOf, reportedMatch } from './testing';

const world = setUpWorld();

test('confirm, dispute and the job racing move ratings at most once', async () => {
  const club = await world.club();
  for (let round = 0; round < 12; round++) {
    const [anna, bram] = [await club.member(), await club.member()];
    const reported = await reportedMatch(anna, bram);
    world.clock.advance(72 * HOUR);
    const racers = [
      () => bram.api.results.dispute({ ...reported, reason: 'No' }),
      () => world.jobs.runDue(),
      // Without the request's lock, as a second line of defence: the function takes it itself.
      () =>
        inClub(world.services, club.id, 'unlocked', ({ db, now }) =>
          sql`select auto_confirm_results(${now}, 50)`.execute(db),
        ),
      ...(round % 2 ? [] : [1, 2]).map(() => () => bram.api.results.confirm(reported)),
    ];
    const outcomes = await Promise.allSettled(racers.map((race) => race()));

    const failures = outcomes.flatMap((one) => (one.status === 'rejected' ? one.reason.code : []));
    expect(failures.filter((code) => code !== 'result_settled')).toEqual([]);
    const { status } = await anna.api.results.get(reported);
    const stillDisputed = round % 2 === 1 && outcomes[0].status === 'fulfilled';
    expect([status, (await ratingOf(anna)).rating, (await ratingOf(bram)).rating]).toEqual(
      stillDisputed ? ['disputed', 1000, 1000] : ['confirmed', 1020, 980],
    );
  }
});

test("results confirmed at the same moment each start from the other's outcome", async () => {
  const club = await world.club();
  const anna = await club.member();
  const answers = [];
  for (let opponent = 0; opponent < 4; opponent++) {
    const loser = await club.member();
    const reported = await reportedMatch(anna, loser);
    answers.push(() => loser.api.results.confirm(reported));
  }
  await Promise.all(answers.map((answer) => answer()));
  const { place } = await anna.api.ratings.place({ sport: 'tennis', ranking: 'singles' });
  expect(place?.history).toEqual([1000, 1020, 1039, 1057, 1074]);
});
