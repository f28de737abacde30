import { expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import { nextFederationNo } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { putOnList } from '../accounts/testing';
import { saveEntries } from './list';

const world = setUpWorld();

async function clubWithAdmin() {
  const club = await world.club();
  const marijke = await club.member({ name: 'Marijke', admin: true });
  const names = async (search) =>
    (await marijke.api.members.list(search)).items.map(({ fullName }) => fullName);
  return { club, marijke, list: marijke.api.members, names };
}

test('an admin adds, edits and removes an entry, and the log says so', async () => {
  const { club, marijke, list } = await clubWithAdmin();
  const federationNo = '00123456';
  const form = { federationNo, fullName: 'Noor', email: ' Noor@Example.org ', birthDate: '' };
  await list.add(form);
  await refused(list.add(form), 'number_listed');
  await refused(list.edit({ ...form, birthDate: '2027-01-05' }), 'born_in_future');
  await expect(list.edit({ ...form, email: 'noor@' })).rejects.toMatchObject({
    data: { fields: { email: { code: 'email' } } },
  });
  await list.edit({ ...form, birthDate: '2013-05-01' });
  expect(await list.entry({ federationNo })).toMatchObject({
    email: 'noor@example.org',
    birthDate: '2013-05-01',
    needsCode: true,
    claim: null,
  });
  await list.remove({ federationNo });
  await refused(
    list.remove(await club.member().then(({ federationNo }) => ({ federationNo }))),
    'entry_has_history',
  );

  const line = (action) => ({ action, details: 'Noor (00123456)', admin: { name: 'Marijke' } });
  expect((await marijke.api.clubs.log({})).items).toMatchObject(
    ['member_removed', 'member_edited', 'member_added'].map(line),
  );
});

test('the list is searched without accents or word order, and filtered by standing', async () => {
  const { club, names } = await clubWithAdmin();
  await putOnList(club, { fullName: 'Renée van den Broek', federationNo: '55500011' });
  await putOnList(club, { fullName: 'Oud 100%', active: false });
  await (await world.club()).member({ name: 'Renee Elders' });
  expect(await names({ search: 'broek, RENEE' })).toEqual(['Renée van den Broek']);
  expect(await names({ search: '5550' })).toEqual(['Renée van den Broek']);
  expect(await names({ search: '%' })).toEqual(['Oud 100%']);
  expect(await names({ filter: 'unregistered' })).toEqual(['Renée van den Broek']);
  expect(await names({ filter: 'inactive' })).toEqual(['Oud 100%']);
  for (const filter of ['registered', 'without_code', 'admins'])
    expect(await names({ filter })).toEqual(['Marijke']);
});

test('pages hold everybody once, namesakes too', async () => {
  const { club, list } = await clubWithAdmin();
  const jansen = () => ({
    federationNo: nextFederationNo(),
    fullName: 'Jansen',
    email: null,
    birthDate: null,
    active: true,
    gender: null,
    ratings: {},
  });
  await club.act((scope) => saveEntries(scope, Array.from({ length: 70 }, jansen)));
  const first = await list.list({});
  const second = await list.list({ cursor: first.next });
  const numbers = [...first.items, ...second.items].map(({ federationNo }) => federationNo);
  expect([numbers.length, new Set(numbers).size, second.next]).toEqual([71, 71, null]);
});

test('nothing removes the last admin, and one who has yet to register is no successor', async () => {
  const { club, marijke, list } = await clubWithAdmin();
  await putOnList(club, { isAdmin: true });
  const { federationNo, id } = marijke;
  await refused(list.setAdmin({ federationNo, isAdmin: false }), 'last_admin');
  await refused(list.setActive({ federationNo, active: false }), 'last_admin');
  await refused(list.release({ id }), 'last_admin');

  const daan = await club.member();
  await list.setAdmin({ federationNo: daan.federationNo, isAdmin: true });
  const steppingDown = [marijke, daan].map(({ api, federationNo }) =>
    api.members.setAdmin({ federationNo, isAdmin: false }),
  );
  const outcomes = await Promise.allSettled(steppingDown);
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['last_admin']);
});

test('deactivating or releasing ends an admin role, and reaches no other club', async () => {
  const { club, list } = await clubWithAdmin();
  const [daan, henk] = [await club.member({ admin: true }), await club.member({ admin: true })];
  const other = await clubWithAdmin();
  await putOnList(other.club, { federationNo: daan.federationNo });
  await refused(other.list.release({ id: henk.id }), 'not_found');

  const { federationNo } = daan;
  await list.setActive({ federationNo, active: false });
  await refused(list.setAdmin({ federationNo, isAdmin: true }), 'entry_inactive');
  expect(await list.entry({ federationNo })).toMatchObject({ active: false, isAdmin: false });
  expect(await other.list.entry({ federationNo })).toMatchObject({ active: true });

  await list.release({ id: henk.id });
  await refused(henk.api.members.me(), 'membership_inactive');
  expect(await list.entry({ federationNo: henk.federationNo })).toMatchObject({
    isAdmin: false,
    needsCode: true,
    claim: null,
  });
});
