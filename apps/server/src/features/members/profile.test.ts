import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld();
const level = (sport, selfLevel) => ({ sport, selfLevel });

test('a level can be changed until the first rated result, also after dropping the sport', async () => {
  const club = await world.club();
  const { id, api } = await club.member({ sports: { tennis: 3 } });
  const save = (...sports) => api.members.saveProfile({ name: ' Sanne ', sports });
  await save(level('tennis', 4));
  const [rating] = await club.act(({ db }) =>
    db
      .updateTable('rating')
      .set({ matchesPlayed: 1 })
      .where('memberId', '=', id)
      .where('ranking', '=', 'singles')
      .returning('rating')
      .execute(),
  );
  expect(rating).toEqual({ rating: 1100 });

  await save(level('padel', 2));
  expect(await api.members.me()).toMatchObject({ name: 'Sanne', sports: [level('padel', 2)] });
  await refused(save(level('tennis', 5)), 'level_locked');
  await save(level('tennis', 4), level('padel', 1));
  expect((await api.members.levels()).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ ...level('tennis', 4), locked: true }),
      expect.objectContaining({ ...level('padel', 1), locked: false }),
    ]),
  );
  for (const sports of [[], [level('padel', 6)], [level('padel', 1), level('padel', 2)]]) {
    await refused(save(...sports), 'invalid_input');
  }
});

test('a photo is made small and bare, and only clubmates get it', async () => {
  const club = await world.club();
  const [sanne, daan, outsider] = [
    await club.member(),
    await club.member(),
    await (await world.club()).member(),
  ];
  const original = await sharp({
    create: { width: 1200, height: 800, channels: 3, background: 'red' },
  })
    .withExif({ IFD0: { Copyright: 'Kerkstraat 1' } })
    .jpeg()
    .toBuffer();
  expect(original.includes('Kerkstraat')).toBe(true);
  await sanne.api.members.setPhoto({ content: original.toString('base64') });

  const { photoId: id } = await sanne.api.members.me();
  const served = Buffer.from((await daan.api.members.photo({ id })).jpeg, 'base64');
  expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width: 256, height: 256 });
  expect(served.includes('Kerkstraat')).toBe(false);
  await refused(outsider.api.members.photo({ id }), 'not_found');
  await refused(world.stranger.members.photo({ id }), 'signed_out');

  for (const text of [
    '',
    'no picture',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ]) {
    await refused(sanne.api.members.setPhoto({ content: btoa(text) }), 'photo_unreadable');
  }
  expect(await sanne.api.members.me()).toMatchObject({ photoId: id });
  await sanne.api.members.removePhoto();
  await refused(daan.api.members.photo({ id }), 'not_found');
});
