import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { formDuo } from '../duos/testing';
import { block } from '../members/reach-testing';

const world = setUpWorld();
const sport = 'padel';
const post = ({ api }, level: number, weekday: number, body = 'Who joins me?') =>
  api.partners.save({ sport, level, weekdays: [weekday], body });
const authorsFor = async ({ api }) =>
  (await api.partners.board({ sport })).items.map(({ author }) => author.name);

test('posts that fit in level and times come first, and only those of members without a duo', async () => {
  const club = await world.club();
  const reader = await club.member();
  await reader.api.availability.saveWeek({
    sport,
    blocks: [{ weekday: 1, from: '19:00', to: '21:00' }],
  });
  const authors = [];
  for (const [name, level, weekday] of [
    ['both', 3, 1],
    ['neither', 5, 4],
    ['level', 3, 4],
    ['times', 1, 1],
  ]) {
    authors.push(await club.member({ name }));
    await post(authors.at(-1), level, weekday);
  }
  expect(await authorsFor(reader)).toEqual(['both', 'level', 'times', 'neither']);

  await formDuo(authors[0], authors[1], sport);
  await block(authors[2], reader);
  expect(await authorsFor(reader)).toEqual(['times']);
});

test('a post can be edited and closed, and has one thread for each person who replies', async () => {
  const club = await world.club();
  const [author, one, other] = [await club.member(), await club.member(), await club.member()];
  await post(author, 3, 1);
  await post(author, 4, 2, 'Changed');
  const { own } = await author.api.partners.board({ sport });
  expect(own).toMatchObject({ level: 4, weekdays: [2], body: 'Changed' });

  const reply = async ({ api }) => (await api.partners.reply({ id: own.id })).threadId;
  const threadId = await reply(one);
  expect(await reply(one)).toBe(threadId);
  expect(await reply(other)).not.toBe(threadId);
  await expect(other.api.chat.thread({ id: threadId })).rejects.toMatchObject({
    code: 'not_found',
  });

  await author.api.partners.close({ sport });
  expect(await authorsFor(one)).toEqual([]);
  expect((await author.api.chat.thread({ id: threadId })).others).toMatchObject([{ id: one.id }]);
});
