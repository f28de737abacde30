import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import expected from './fixtures/members/expected.json';
import { upload } from './testing';

const world = setUpWorld();

async function clubWithAdmin() {
  const club = await world.club();
  const admin = await club.member({ name: 'Marijke', admin: true });
  const list = () =>
    club.act(({ db }) => db.selectFrom('listEntry').selectAll().orderBy('federationNo').execute());
  return { club, admin, imports: admin.api.imports, list };
}

test('every sample gives its expected result through upload, and a preview changes nothing', async () => {
  const { imports, list } = await clubWithAdmin();
  for (const [name, want] of Object.entries(expected)) {
    const file = readFileSync(new URL(`fixtures/members/${name}`, import.meta.url));
    const { added, problems } = await imports.previewMembers(upload(file));
    const blank = {
      email: null,
      birthDate: null,
      active: true,
      lastDay: null,
      gender: null,
      ratings: {},
    };
    expect(added.items, name).toEqual(want.rows.map((row) => ({ ...blank, ...row })));
    expect(problems.items, name).toMatchObject(want.problems);
  }
  expect(await list()).toHaveLength(1);
});

test('an import adds and changes, erases nothing, and repeating it changes nothing', async () => {
  const { imports, list } = await clubWithAdmin();
  await imports.importMembers(
    upload('number,name,email,dob\n12345678,Sanne,s@example.org,2013-07-01'),
  );
  const file = upload('number,name,dob\n12345678,Sanne de Vries,\n23456789,René,');
  expect(await imports.importMembers(file)).toMatchObject({
    added: { count: 1 },
    changed: { items: [{ before: { name: 'Sanne' }, after: { name: 'Sanne de Vries' } }] },
  });
  const once = await list();
  expect(once[0]).toMatchObject({
    fullName: 'Sanne de Vries',
    email: 's@example.org',
    birthDate: '2013-07-01',
  });
  expect(await imports.importMembers(file)).toMatchObject({ unchanged: 2, changed: { count: 0 } });
  expect(await list()).toEqual(once);
});

test('the absent are deactivated only on request: never an admin, or somebody on an unread row', async () => {
  const { club, admin, imports } = await clubWithAdmin();
  const gone = await club.member({ name: 'Gone' });
  const badMail = await club.member();
  const rounded = await club.member({ name: 'Rounded' });
  const file = upload(
    `number;name;email\n12345678;Sanne;\n${badMail.federationNo};B;b@\n7E+07;Rounded;`,
  );
  expect(await imports.importMembers(file)).toMatchObject({
    absent: { items: [{ name: 'Gone' }] },
    adminsKept: ['Marijke'],
  });
  await gone.api.members.me();

  await imports.importMembers({ ...file, deactivateAbsent: true });
  await expect(gone.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
  await Promise.all([admin, badMail, rounded].map(({ api }) => api.members.me()));

  await imports.importMembers(
    upload(`number,name,active\n${gone.federationNo},Gone,\n${admin.federationNo},Marijke,no`),
  );
  expect(await admin.api.members.list({ filter: 'inactive' })).toMatchObject({ items: [] });
});

test('a file with an open question imports nothing until it is answered', async () => {
  const { imports, list } = await clubWithAdmin();
  const file = upload('Code;Naam\n12345678;Sanne');
  await expect(imports.importMembers({ ...file, deactivateAbsent: true })).rejects.toMatchObject({
    code: 'file_refused',
  });
  expect(await list()).toHaveLength(1);
  await imports.importMembers({ ...file, columns: { number: 0 } });
  expect(await list()).toHaveLength(2);
});

test.each(['nl', 'en'] as const)(
  'the %s export keeps formulas text, and reads back',
  async (language) => {
    const { imports } = await clubWithAdmin();
    const names = ['=1+1', '@SUM(A1)', "''-2", "'t Hart", 'a;=2,=3', 'Zoë ""Z"" J'];
    const rows = names.map(
      (name, i) => `0${1234560 + i}\t"${name}"\t1988-03-04\t${i ? 'ja' : 'nee'}`,
    );
    await imports.importMembers(upload(['number\tname\tdob\tactive', ...rows].join('\n')));
    await imports.importMembers(
      upload('number;name;gender;padel rating;end date\n01234561;@SUM(A1);V;6,25;2040-03-04'),
    );

    const { csv } = await imports.exportMembers({ language });
    expect(csv).toContain(`"'=1+1"`);
    expect(csv).toContain('"2040-03-04"');
    expect(csv).toMatch(/"[VF]"."6.25"/);
    expect(csv).not.toMatch(/"[=+\-@]/);
    expect(await imports.previewMembers(upload(csv))).toMatchObject({
      unchanged: names.length + 1,
      problems: { count: 0 },
    });
  },
);

test('a year or an age keeps the date that agrees with it, and an unknown status changes nobody', async () => {
  const { imports } = await clubWithAdmin();
  await imports.importMembers(upload('number;name;dob;active\n12345678;Noa;2014-03-20;no'));
  const changesBy = async (title: string, cell: string) => {
    const file = upload(`number;name;status;${title}\n12345678;Noa;Donateur;${cell}`);
    const { changed, problems } = await imports.previewMembers(file);
    expect(problems.items).toMatchObject([{ code: 'active_invalid', name: 'Noa' }]);
    return changed.items.map(({ after }) => after.birthDate);
  };
  expect(await changesBy('age', '12')).toEqual([]);
  expect(await changesBy('birth year', '2014')).toEqual([]);
  expect(await changesBy('birth year', '2015')).toEqual(['2015-12-31']);
});
