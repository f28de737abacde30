import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { registerAs, registerInvited } from '../accounts/testing';
import { upload } from '../imports/testing';

const world = setUpWorld();

async function clubWithList(rows: string) {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const importRows = (lines: string) =>
    admin.api.imports.importMembers(
      upload(`Bondsnummer;Naam;Geslacht;Speelsterkte enkel;Speelsterkte dubbel\n${lines}`),
    );
  await importRows(rows);
  const levelsOf = async ({ api }) => {
    const { id } = await api.members.me();
    const rows = await club.act(({ db }) =>
      db.selectFrom('rating').selectAll().where('memberId', '=', id).orderBy('ranking').execute(),
    );
    return rows.map(({ ranking, level, levelVariance }) => [ranking, level, levelVariance]);
  };
  return { club, admin, importRows, levelsOf };
}

const tennis = (more = {}) => [{ sport: 'tennis', selfLevel: 5, ...more }];

test("a level starts from the list's speelsterkte, or from the one that the member types", async () => {
  const { club, levelsOf } = await clubWithList('41111111;Noa Bos;V;5;6,5');
  const noa = await registerInvited(world, club, '41111111');
  expect(await noa.api.members.levels()).toEqual({
    items: [],
    gender: 'female',
    listed: { tennisSingles: 5, tennisDoubles: 6.5 },
  });
  const levelsAfter = async (ratings: object) => {
    await noa.api.members.saveProfile({ name: 'Noa Bos', sports: tennis(ratings) });
    return levelsOf(noa);
  };
  const both = (level: number, variance: number) =>
    ['doubles', 'singles'].map((ranking) => [ranking, level, variance]);

  expect(await levelsAfter({})).toEqual([
    ['doubles', 3.25, 0.25],
    ['singles', 4, 0.25],
  ]);
  expect(await levelsAfter({ singlesRating: '9', doublesRating: '' })).toEqual(both(2, 0.25));
  expect(await levelsAfter({ singlesRating: 1 })).toEqual(both(5, 0.25));
  expect(await levelsAfter({ singlesRating: null })).toEqual(both(5, 1));
  await expect(levelsAfter({ singlesRating: '11' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a name, gender and rating follow the list until the member chooses their own', async () => {
  const { club, importRows, levelsOf } = await clubWithList(
    '42222222;Noa Bso;;;\n43333333;Kim;M;8;',
  );
  const [noa, kim] = [
    await registerInvited(world, club, '42222222'),
    await registerInvited(world, club, '43333333'),
  ];
  await noa.api.members.saveProfile({ name: 'Noa Bso', sports: tennis() });
  await kim.api.members.saveProfile({
    name: 'Kimmie',
    gender: null,
    sports: tennis({ singlesRating: 7 }),
  });

  await importRows('42222222;Noa Bos;V;5;\n43333333;Kim Kok;V;4;');
  const profileOf = async (member) => [
    (await member.api.members.me()).name,
    (await member.api.members.levels()).gender,
    (await levelsOf(member))[1][1],
  ];
  expect(await profileOf(noa)).toEqual(['Noa Bos', 'female', 4]);
  expect(await profileOf(kim)).toEqual(['Kimmie', null, 3]);
});

test('an unconfirmed member gets nothing from the list until an admin lets them in', async () => {
  const { admin, importRows, levelsOf } = await clubWithList('44444444;Noa Bos;V;5;5');
  const noa = await registerAs(world, '44444444');
  await noa.api.members.saveProfile({ name: 'Noa', sports: tennis() });
  await importRows('44444444;Noa Bos;V;6;6');
  expect(await noa.api.members.levels()).toEqual({
    gender: null,
    listed: {},
    items: [expect.objectContaining({ singlesRating: null })],
  });

  await admin.api.accounts.confirmMember({ id: (await noa.api.members.me()).id });
  expect((await noa.api.members.levels()).gender).toBe('female');
  expect((await levelsOf(noa))[1]).toEqual(['singles', 3.5, 0.25]);
});

test('a search finds letters that are not a plain one with an accent', async () => {
  const names = { lukasz: 'Łukasz', soren: 'Søren', strauss: 'Strauß', "van 't": 'van ’t Hof' };
  const rows = Object.values(names).map((name, index) => `4555555${index};${name};;;`);
  const { admin } = await clubWithList(rows.join('\n'));
  for (const [search, fullName] of Object.entries(names)) {
    expect((await admin.api.members.list({ search })).items).toMatchObject([{ fullName }]);
  }
});
