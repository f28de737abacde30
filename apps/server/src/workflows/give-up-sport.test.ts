import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { arrangeMatch, challenge } from '../features/challenges/testing';
import { formDuo } from '../features/duos/testing';
import { matchOfFour, padelClub } from '../features/games/scene-testing';
import { hostGame } from '../features/games/testing';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();
const FRIDAY = '2027-01-08T19:00:00+01:00';
const keepOnly = ({ api }, sport) =>
  api.members.saveProfile({ name: 'Sanne', sports: [{ sport, selfLevel: 3 }] });
const titlesFor = async ({ api }) =>
  (await api.notifications.inbox({})).items.map(({ title }) => title);
const post = ({ api }) =>
  api.partners.save({ sport: 'padel', weekdays: [3], level: 3, body: 'Anybody?' });

test('giving up a sport ends the duo and the seats in it, and leaves other sports alone', async () => {
  const { members } = await padelClub(world, [3, 3, 3, 3, 3]);
  const [sanne, partner, host, fourth, newcomer] = members;
  await formDuo(sanne, partner, 'padel');
  const { id: matchId } = await matchOfFour(sanne, partner, host, fourth);
  const gameId = await hostGame(host, FRIDAY);
  await sanne.api.games.join({ id: gameId });
  await challenge(sanne, host, ['2027-01-09T10:00:00+01:00']);

  await keepOnly(sanne, 'tennis');
  expect((await partner.api.duos.mine()).duos).toEqual([]);
  expect(await titlesFor(partner)).toContain('Duo dissolved');
  expect(await host.api.matches.get({ id: matchId })).toMatchObject({
    status: 'scheduled',
    droppedOut: [sanne.id],
  });
  await newcomer.api.games.join({ id: gameId });
  expect((await host.api.games.get({ id: gameId })).players).toMatchObject([
    { id: host.id },
    { id: newcomer.id },
  ]);
  expect(await sanne.api.agenda.get()).toMatchObject({
    games: [],
    challenges: [{ sport: 'tennis' }],
  });
});

test('giving up a sport ends its challenges, invites and singles matches, and the others are told', async () => {
  const {
    members: [sanne, daan, lotte],
  } = await padelClub(world, [3, 3, 3]);
  await arrangeMatch(sanne, daan, FRIDAY);
  await challenge(lotte, sanne, ['2027-01-09T10:00:00+01:00']);
  await lotte.api.duos.invite({ id: randomUUID(), sport: 'tennis', memberId: sanne.id });

  await keepOnly(sanne, 'padel');
  expect(await sanne.api.agenda.get()).toMatchObject({
    matches: [],
    challenges: [],
    duoInvites: [],
  });
  expect(await titlesFor(daan)).toContain('Match is off');
  expect((await titlesFor(lotte)).sort()).toEqual(['Challenge is off', 'Invite is off']);
});

test('a post on the partner board does not come back when its duo dissolves or its sport is ticked again', async () => {
  const {
    members: [sanne, daan, lotte, reader],
  } = await padelClub(world, [3, 3, 3, 3]);
  for (const member of [sanne, daan, lotte]) await post(member);
  await formDuo(sanne, daan, 'padel');
  await sanne.api.duos.dissolve({ id: (await sanne.api.duos.mine()).duos[0].id });
  await keepOnly(lotte, 'tennis');
  await keepOnly(lotte, 'padel');
  expect((await reader.api.partners.board({ sport: 'padel' })).items).toEqual([]);
});
