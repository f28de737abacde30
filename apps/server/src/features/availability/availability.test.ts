import { randomUUID } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld();
const member = async () => (await (await world.club()).member()).api.availability;
const hours = (weekday, from, to) => ({ weekday, from, to });
const edit = (change) => ({ id: randomUUID(), sport: 'tennis', added: [], removed: [], ...change });

test('edits from two devices both stand, and leave other sports alone', async () => {
  const { changeWeek, get } = await member();
  await changeWeek(edit({ sport: 'padel', added: [hours(0, '19:00', '23:00')] }));
  await changeWeek(edit({ added: [hours(0, '19:00', '23:00'), hours(5, '07:00', '09:00')] }));

  const week = await changeWeek(edit({ removed: [hours(0, '20:00', '21:00')] }));

  expect(week.blocks).toEqual([
    hours(0, '19:00', '20:00'),
    hours(0, '21:00', '23:00'),
    hours(5, '07:00', '09:00'),
  ]);
  expect((await get()).weeks).toEqual(
    expect.arrayContaining([week, { sport: 'padel', blocks: [hours(0, '19:00', '23:00')] }]),
  );
});

test('an edit that is repeated late does not undo a newer one', async () => {
  const { changeWeek } = await member();
  const first = edit({ added: [hours(2, '10:00', '12:00')] });
  await changeWeek(first);
  await changeWeek(edit({ removed: first.added }));

  expect((await changeWeek(first)).blocks).toEqual([]);
});

test('hours that end before they start are refused', async () => {
  const { changeWeek } = await member();
  await expect(changeWeek(edit({ removed: [hours(2, '12:00', '10:00')] }))).rejects.toMatchObject({
    code: 'ends_before_start',
  });
});

test('an exception is listed once, until its last day has passed', async () => {
  const { saveException, get } = await member();
  const away = {
    id: randomUUID(),
    available: false,
    firstDate: '2027-01-10',
    lastDate: '2027-01-12',
    from: '07:00',
    to: '23:00',
    sport: null,
  };
  await saveException(away);
  await saveException(away);
  await expect(saveException({ ...away, lastDate: '2027-01-09' })).rejects.toMatchObject({
    code: 'ends_before_start',
  });
  const lastYear = { ...away, firstDate: '2026-01-10', lastDate: '2026-01-12' };
  await expect(saveException(lastYear)).rejects.toMatchObject({ code: 'exception_in_past' });
  expect((await get()).exceptions).toEqual([away]);

  world.clock.advance(9 * DAY);
  expect((await get()).exceptions).toEqual([]);
});
