import { expect, test } from 'vitest';
import { fullLife } from '../../testing/full-life';
import { ask, routes, sampleFor } from '../../testing/route-walk';
import { SOME_ID } from '../../testing/sample-input';
import { setUpWorld } from '../../testing/world';
import { TUESDAYS, formGroup } from '../groups/testing';
import { reportOf } from './testing';

const world = setUpWorld();
const sports = [{ sport: 'tennis', selfLevel: 3 }];

test('after a block, no reply or calendar carries the other’s name or photo, either way', async () => {
  const { zoe, rival, admin, mark, ids, calendarPath } = await fullLife(world);
  await zoe.api.safety.block({ id: rival.id });
  const sentence = 'I know where you live';
  await rival.api.members.saveProfile({ name: sentence, sports });

  async function everythingFor({ api }) {
    const replies = [];
    for (const route of routes.filter((one) => one.method === 'GET' && one.access === 'member')) {
      const sample = JSON.stringify(sampleFor(route, world.url, '12345678') ?? null);
      const wanted = [ids.played, ids.disputed, ids.match, ids.sent, zoe.id, rival.id];
      for (const input of new Set(wanted.map((id) => sample.replaceAll(SOME_ID, id))))
        replies.push((await ask(api, route, JSON.parse(input) ?? undefined)).body);
    }
    return JSON.stringify(replies);
  }
  const hers = (await everythingFor(zoe)) + (await (await fetch(world.url + calendarPath)).text());
  const his = await everythingFor(rival);
  expect(hers).not.toContain(sentence);
  for (const trace of [`Zoë ${mark}`, ids.photo]) expect(his).not.toContain(trace);
  for (const seen of [hers, his]) expect(seen).toContain('"Clubmate"');

  expect((await zoe.api.safety.blocks()).items).toEqual([
    { id: rival.id, name: rival.name, photoId: null },
  ]);
  await zoe.api.safety.report(reportOf(rival));
  expect((await admin.api.safety.reports({})).items).toMatchObject([{ quote: sentence }]);
});

test('the name of a group is no way to reach the blocker', async () => {
  const club = await world.club();
  const [rival, zoe] = [await club.member(), await club.member()];
  const id = await formGroup([rival, zoe]);
  await zoe.api.safety.block({ id: rival.id });
  const change = (name) => rival.api.groups.change({ ...TUESDAYS, id, name, time: '20:00' });
  await expect(change('I know where you live')).rejects.toMatchObject({
    code: 'cannot_rename_group',
  });
  await change(TUESDAYS.name);
});

test('a name must be readable, and may not pose as one of the product’s labels', async () => {
  const { api } = await (await world.club()).member();
  const problemOf = (name) =>
    api.members.saveProfile({ name, sports }).catch(({ data }) => data.fields.name.code);
  for (const name of ['\u3164', '\u200b\u200d', '\u2800', '...', 'Jan\u202e', 'Jan\nSmit'])
    expect(await problemOf(name), name).toBe('unreadable_name');
  for (const name of [
    'Former member',
    'OUD LID',
    'Clubgen\u200boot',
    'Сlubmаte',
    'Admin Jan',
    'Jij',
  ])
    expect(await problemOf(name), name).toBe('reserved_name');
  for (const name of ['You Wang', 'Adminah', 'Jan Oud', '李娜', 'Zoë 🎾', 'Мария', "'t Hart"])
    expect(await problemOf(name), name).toBeUndefined();
});
