import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import type { TestMember } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { confirmedMatch, ratingOf, report, reportedMatch, score } from './testing';

const world = setUpWorld();

async function disputed(anna: TestMember, bram: TestMember) {
  const annas = await reportedMatch(anna, bram);
  return { annas, brams: await report(bram, annas.id, score('4-6 3-6')) };
}

async function clubWithAdmin() {
  const club = await world.club();
  const [anna, bram] = [await club.member({ name: 'Anna' }), await club.member({ name: 'Bram' })];
  return { club, anna, bram, admin: await club.member({ admin: true }) };
}

test('an admin sees both versions and can uphold either', async () => {
  const { anna, bram, admin } = await clubWithAdmin();
  const { brams } = await disputed(anna, bram);
  expect((await admin.api.results.disputes({})).items).toMatchObject([
    { mayRule: true, report: { by: { name: 'Anna' } }, counterReport: { by: { name: 'Bram' } } },
  ]);
  await refused(bram.api.results.uphold(brams), 'admins_only');

  await admin.api.results.uphold(brams);
  expect(await ratingOf(bram)).toMatchObject({ rating: 1020 });
  expect((await admin.api.results.disputes({})).items).toEqual([]);
});

test('a voided dispute rates nothing and takes no more answers', async () => {
  const { anna, bram, admin } = await clubWithAdmin();
  const { annas } = await disputed(anna, bram);
  await admin.api.results.void(annas);
  await refused(bram.api.results.confirm(annas), 'result_settled');
  await refused(report(anna, annas.id, score('6-0')), 'result_settled');
  expect(await ratingOf(anna)).toMatchObject({ rating: 1000, matchesPlayed: 0 });
  expect((await admin.api.results.disputes({})).items).toEqual([]);
});

test('an admin cannot cut short a result that nobody disputes', async () => {
  const { anna, bram, admin } = await clubWithAdmin();
  const reported = await reportedMatch(anna, bram);
  await refused(admin.api.results.uphold(reported), 'result_changed');
  await refused(admin.api.results.void(reported), 'result_changed');
});

test('an admin rules on their own match only while no other admin is impartial', async () => {
  const { club, bram, admin } = await clubWithAdmin();
  const [first, second] = [await disputed(admin, bram), await disputed(admin, bram)];
  await admin.api.results.void(first.annas);

  await club.member({ admin: true });
  expect((await admin.api.results.disputes({})).items).toMatchObject([{ mayRule: false }]);
  await refused(admin.api.results.uphold(second.annas), 'result_own_match');
  await refused(admin.api.results.void(second.annas), 'result_own_match');
});

test("another club's admin finds nothing", async () => {
  const { anna, bram } = await clubWithAdmin();
  const { annas } = await disputed(anna, bram);
  const { admin: outsider } = await clubWithAdmin();
  expect((await outsider.api.results.disputes({})).items).toEqual([]);
  await refused(outsider.api.results.void(annas), 'not_found');
});

test('an admin finds a confirmed result by a player, voids it, and that is logged', async () => {
  const { anna, bram, admin } = await clubWithAdmin();
  const [id, other] = [await confirmedMatch(anna, bram), await confirmedMatch(bram, admin)];
  const found = async (search: string) =>
    (await admin.api.results.confirmed({ search })).items.map(({ match }) => match.id);
  expect([await found(''), await found('ann')]).toEqual([[id, other], [id]]);

  await admin.api.results.void({ id });
  expect(await found('')).toEqual([other]);
  expect((await admin.api.clubs.log({})).items).toMatchObject([
    { action: 'result_voided', details: expect.stringMatching(/^Anna – Bram, 2027-/) },
  ]);
});
