import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { setUpWorld } from '../../testing/world';
import { say, threadBetween } from '../chat/testing';
import { savePhoto } from '../members/photos';
import { givePhones } from '../notifications/testing';
import { reportOf } from './testing';

const world = setUpWorld();

async function scene() {
  const club = await world.club();
  const [admin, sanne, pest] = [
    await club.member({ admin: true }),
    await club.member(),
    await club.member(),
  ];
  const queue = async (of = admin) => (await of.api.safety.reports({})).items;
  const settle = async (outcome) => {
    const [{ id }] = await queue();
    await admin.api.safety.settleReport({ id, remove: false, suspend: false, ...outcome });
  };
  return { club, admin, sanne, pest, queue, settle };
}

test('admins see the reported message and no other, remove it, suspend its sender, and are logged', async () => {
  const { club, admin, sanne, pest, queue, settle } = await scene();
  const pushesOf = await givePhones(world, admin, pest);
  const id = await threadBetween(club, sanne, pest);
  await say(pest, id, 'Something private');
  const { id: subjectId } = await say(pest, id, 'Something rude');
  await sanne.api.safety.block({ id: pest.id });
  const report = reportOf(pest, { kind: 'message', subjectId, note: 'Not the first time' });
  await sanne.api.safety.report(report);
  await sanne.api.safety.report(report);

  expect(await queue()).toMatchObject([
    {
      quote: 'Something rude',
      note: report.note,
      reporter: { id: sanne.id },
      reported: { id: pest.id },
    },
  ]);
  expect(JSON.stringify(await queue())).not.toContain('private');
  await refused(admin.api.chat.messages({ id }), 'not_found');
  expect(await pushesOf(admin)).toMatchObject([{ title: 'New report', path: '/admin/reports' }]);
  expect(await pushesOf(pest)).toEqual([]);

  await settle({ remove: true, suspend: true });
  expect(await queue()).toEqual([]);
  await refused(pest.api.members.me(), 'membership_inactive');
  await sanne.api.safety.unblock({ id: pest.id });
  const { items } = await sanne.api.chat.messages({ id });
  expect(items.map(({ body }) => body)).toEqual(['Something private', null]);
  expect((await admin.api.clubs.log({})).items).toMatchObject([
    { action: 'member_suspended', admin: { id: admin.id } },
    { action: 'reported_removed' },
  ]);
});

test('nobody reports themselves, a chat that they are not in, or words under another name', async () => {
  const { club, admin, sanne, pest } = await scene();
  const { id: subjectId } = await say(pest, await threadBetween(club, admin, pest), 'Hello');
  await refused(sanne.api.safety.report(reportOf(sanne)), 'not_found');
  await refused(
    sanne.api.safety.report(reportOf(pest, { kind: 'message', subjectId })),
    'not_found',
  );
  await refused(
    admin.api.safety.report(reportOf(sanne, { kind: 'message', subjectId })),
    'not_found',
  );
  await refused(sanne.api.safety.report(reportOf(pest, { kind: 'post' })), 'invalid_input');
});

test('a post is judged as it was reported, and stays unless it is removed', async () => {
  const { sanne, pest, queue, settle } = await scene();
  const post = (body) => pest.api.partners.save({ sport: 'padel', weekdays: [0], level: 3, body });
  const board = async () => (await sanne.api.partners.board({ sport: 'padel' })).items;
  await post('Buy my rackets');
  const [{ id: subjectId }] = await board();
  for (const reason of ['spam', 'other'])
    await sanne.api.safety.report(reportOf(pest, { kind: 'post', subjectId, reason }));
  await post('Something innocent');
  expect((await queue())[0].quote).toBe('Buy my rackets');

  await settle({});
  expect(await board()).toHaveLength(1);
  await settle({ remove: true });
  expect(await board()).toEqual([]);
  await refused(sanne.api.safety.report(reportOf(pest, { kind: 'post', subjectId })), 'not_found');
});

test('removing what a member chose brings back the listed name, without a photo', async () => {
  const { sanne, pest, settle } = await scene();
  await pest.api.members.saveProfile({
    name: 'A rude name',
    sports: [{ sport: 'tennis', selfLevel: 3 }],
  });
  await pest.act((scope) => savePhoto(scope, Buffer.from('a rude photo')));
  const { photoId } = await pest.api.members.me();
  await sanne.api.safety.report(reportOf(pest));
  await settle({ remove: true });
  expect(await pest.api.members.me()).toMatchObject({ name: pest.name, photoId: null });
  await refused(sanne.api.members.photo({ id: photoId }), 'not_found');
});

test('a report of an admin goes to the other admins, and nobody suspends themselves', async () => {
  const { club, admin, sanne, queue } = await scene();
  const accused = await club.member({ admin: true });
  await sanne.api.safety.report(reportOf(accused));
  expect(await queue(accused)).toEqual([]);
  const [{ id }] = await queue();
  await refused(
    accused.api.safety.settleReport({ id, remove: false, suspend: false }),
    'not_found',
  );
  await refused(
    admin.api.safety.setSuspended({ federationNo: admin.federationNo, suspended: true }),
    'own_suspension',
  );
});

test('a suspension outlasts reactivation, ends an admin role, and revives no sign-in', async () => {
  const { club, admin } = await scene();
  const { federationNo, api } = await club.member({ admin: true });
  await admin.api.safety.setSuspended({ federationNo, suspended: true });
  for (const active of [false, true]) await admin.api.members.setActive({ federationNo, active });
  expect(await admin.api.members.entry({ federationNo })).toMatchObject({
    suspended: true,
    isAdmin: false,
  });
  await admin.api.safety.setSuspended({ federationNo, suspended: false });
  await refused(api.members.me(), 'signed_out');
});
