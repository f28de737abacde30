import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { planEvening } from '../features/evenings/testing';
import { formGroup } from '../features/groups/testing';
import { upload } from '../features/imports/testing';
import { setUpWorld } from '../testing/world';
import { letPass } from './testing';

const world = setUpWorld();

const listOf = (...rows) =>
  upload(
    [
      'Bondsnummer;Naam;Einddatum',
      ...rows.map(([{ federationNo, name }, end]) => `${federationNo};${name};${end}`),
    ].join('\n'),
  );

test('the confirmation names the places in groups and on evenings that a leaver loses', async () => {
  const club = await world.club();
  const sports = { tennis: 3, padel: 3 };
  const [admin, anna] = [
    await club.member({ admin: true, sports }),
    await club.member({ name: 'Anna', sports }),
  ];
  await formGroup([admin, anna], { lastDate: '2027-01-12' });
  await anna.api.evenings.join({ id: await planEvening(admin) });

  const { plansEnding } = await admin.api.imports.previewMembers(listOf([anna, '2026-12-31']));
  expect(plansEnding.items).toMatchObject([
    { kind: 'evening', sport: 'tennis', players: ['Anna'] },
    { kind: 'group', sport: 'padel', players: ['Anna'] },
  ]);
});

test('an end date takes effect after its day, unless it is withdrawn, and can be undone', async () => {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const [anna, bram, cas] = [await club.member(), await club.member(), await club.member()];
  const { imports, members } = admin.api;
  const areActive = () =>
    Promise.all(
      [admin, anna, bram, cas].map(
        async ({ federationNo }) => (await members.entry({ federationNo })).active,
      ),
    );
  const tomorrow = '2027-01-05';
  await imports.importMembers(listOf([admin, tomorrow], [anna, tomorrow], [bram, tomorrow]));
  await imports.importMembers(upload(`Bondsnummer;Naam\n${anna.federationNo};Anna`));
  await imports.importMembers(listOf([bram, ''], [cas, tomorrow]));

  await letPass(world, DAY);
  expect(await areActive()).toEqual([true, true, true, true]);
  await letPass(world, DAY);
  expect(await areActive()).toEqual([true, false, true, false]);
  await expect(anna.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });

  await imports.undo({ id: (await imports.undoable()).items[0].id });
  await members.setActive({ federationNo: anna.federationNo, active: true });
  await letPass(world, DAY);
  expect(await areActive()).toEqual([true, true, false, true]);
});
