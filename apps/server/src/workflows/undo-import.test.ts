import { HOUR } from '@clubmatch/domain/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { registerInvited, tablesHolding } from '../features/accounts/testing';
import { addCourt } from '../features/courts/testing';
import { pairUp } from '../features/duos/forming';
import { upload } from '../features/imports/testing';
import { scheduleMatch } from '../features/matches/life/schedule';
import { setUpWorld } from '../testing/world';
import { eraseMemberships } from './erasure';
import { membershipsOf } from '../features/accounts/memberships';
import { inSystem } from '../platform/database/scopes';

const world = setUpWorld();

async function smallClub() {
  const club = await world.club();
  const admin = await club.member({ name: 'Marijke', admin: true });
  const [anna, bram, cas] = [
    await club.member({ name: 'Anna' }),
    await club.member({ name: 'Bram' }),
    await club.member({ name: 'Cas' }),
  ];
  const { imports } = admin.api;
  const latest = async () => (await imports.undoable()).items[0];
  const schedule = (one, other, hoursAhead: number) => {
    const start = +world.clock.now() + hoursAhead * HOUR;
    const [span, teams] = [
      { start, end: start + HOUR },
      { a: [one.id], b: [other.id] },
    ];
    return club.act((scope) =>
      scheduleMatch(scope, { sport: 'tennis', span, teams, origin: { kind: 'challenge' } }),
    );
  };
  return { club, admin, anna, bram, cas, imports, latest, schedule };
}

test('any import followed by its Undo leaves the list and the profiles as they were', async () => {
  const { club, admin, anna, bram, imports, latest } = await smallClub();
  const numbers = [admin, anna, bram].map((member) => member.federationNo);
  const oneOf = (...cells: string[]) => fc.constantFrom('', ...cells);
  const row = fc.tuple(
    fc.constantFrom(...numbers, '11111111', '22222222', '33333333', '123'),
    oneOf('Bos, Noa', 'Łukasz Kok', 'Zoë'),
    oneOf('a@example.org', 'b@example.org', 'b@'),
    oneOf('23-04-1980', '2015', '31-02-2014', '1-1-1900'),
    oneOf('Actief', 'Opgezegd', 'Donateur'),
    oneOf('M', 'V'),
    oneOf('4', '7,25', '12'),
    oneOf('', '31-12-2026', '31-12-2027', 'binnenkort'),
  );
  const anImport = fc
    .record({ rows: fc.array(row, { minLength: 1, maxLength: 6 }), deactivateAbsent: fc.boolean() })
    .map(({ rows, deactivateAbsent }) => {
      const titles = 'Bondsnummer;Naam;E-mail;Geboortedatum;Status;Geslacht;Speelsterkte;Einddatum';
      const lines = rows.map((cells) => cells.join(';'));
      return { ...upload([titles, ...lines].join('\n')), deactivateAbsent };
    });
  const everything = () =>
    club.act(async ({ db }) => ({
      list: await db.selectFrom('listEntry').selectAll().orderBy('federationNo').execute(),
      members: await db.selectFrom('member').selectAll().orderBy('id').execute(),
      ratings: await db
        .selectFrom('rating')
        .selectAll()
        .orderBy('holderId')
        .orderBy('sport')
        .orderBy('ranking')
        .execute(),
    }));

  let undone = 0;
  await fc.assert(
    fc.asyncProperty(anImport, fc.boolean(), async (file, isRepeated) => {
      world.clock.advance(HOUR);
      const [before, earlier] = [await everything(), await latest()];
      await imports.importMembers(file);
      const made = await latest();
      if (made && made.id !== earlier?.id) {
        await imports.undo({ id: made.id });
        undone += 1;
      }
      expect(await everything()).toEqual(before);
      // So that later imports meet other lists.
      if (isRepeated) await imports.importMembers(file);
    }),
    { seed: 15, numRuns: 25 },
  );
  expect(undone).toBeGreaterThan(15);
});

test('the preview names who is shut out and which plans end, and the Undo brings those back', async () => {
  const { club, anna, bram, cas, imports, latest, schedule, admin } = await smallClub();
  const [first, second] = [await schedule(anna, cas, 24), await schedule(bram, cas, 48)];
  await schedule(cas, admin, 72);
  await club.act((scope) => pairUp(scope, 'padel', anna.id, cas.id));
  const file = upload(
    `Bondsnummer;Naam;Status;Leeftijd\n${anna.federationNo};Anna;Opgezegd;\n${bram.federationNo};Bram;;12`,
  );

  const plans = [
    { kind: 'match', players: ['Anna', 'Cas'] },
    { kind: 'match', players: ['Bram', 'Cas'] },
    { kind: 'duo', sport: 'padel' },
  ];
  expect(await imports.previewMembers(file)).toMatchObject({
    shutOut: {
      items: [
        { name: 'Anna', becomes: 'inactive' },
        { name: 'Bram', becomes: 'junior' },
      ],
    },
    plansEnding: { items: plans },
  });
  const withAbsent = await imports.previewMembers({ ...file, deactivateAbsent: true });
  expect([withAbsent.shutOut.count, withAbsent.plansEnding.count]).toEqual([3, 4]);

  await imports.importMembers(file);
  const statusOf = async (id: string) => (await cas.api.matches.get({ id })).status;
  const duos = () => club.act(({ db }) => db.selectFrom('duoMember').selectAll().execute());
  expect(await duos()).toEqual([]);
  const { id } = await latest();
  expect((await admin.api.clubs.log({})).items[0].imported).toEqual({
    id,
    kind: 'members',
    summary: { added: 0, changed: 1, removed: 1 },
  });
  expect(await imports.details({ id })).toMatchObject({
    changed: { items: [{ after: { active: false } }, { before: { birthDate: null } }] },
    memberUndo: { restored: 2, plansBack: { items: plans }, plansLost: { count: 0 } },
  });

  await schedule(cas, admin, 48);
  expect(await imports.undo({ id })).toMatchObject({ plansLost: { items: [plans[1]] } });
  expect([await statusOf(first), await statusOf(second)]).toEqual(['scheduled', 'cancelled']);
  expect(await duos()).toHaveLength(2);
  const told = await club.act(({ db }) =>
    db.selectFrom('notice').select('type').where('memberId', '=', cas.id).execute(),
  );
  expect(told.map(({ type }) => type).sort()).toEqual([
    'duo.dissolved',
    'duo.restored',
    'match.backOn',
    'match.off',
  ]);
  await expect(imports.undo({ id })).rejects.toMatchObject({ code: 'import_not_undoable' });
});

test('an Undo keeps corrections by hand, and shuts out a stranger who has registered', async () => {
  const { club, admin, anna, imports, latest } = await smallClub();
  await imports.importMembers(upload('number;name\n11111111;Earlier'));
  const earlier = await latest();
  await imports.importMembers(
    upload(
      `number;name;dob\n${anna.federationNo};Wrong;1990-01-01\n22222222;Stranger;\n33333333;Other;`,
    ),
  );
  const stranger = await registerInvited(world, club, '22222222');
  const { federationNo } = anna;
  await admin.api.members.edit({
    federationNo,
    fullName: 'Anne',
    email: '',
    birthDate: '1990-01-01',
  });
  await expect(imports.undo(earlier)).rejects.toMatchObject({ code: 'import_not_undoable' });

  const { id } = await latest();
  expect((await imports.details({ id })).memberUndo).toMatchObject({
    removed: 1,
    shutOut: { items: [{ name: 'Stranger', registered: true }] },
  });
  await imports.undo({ id });
  expect(await admin.api.members.entry({ federationNo })).toMatchObject({
    fullName: 'Anne',
    birthDate: null,
  });
  await expect(stranger.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
  expect((await admin.api.members.list({ search: 'Other' })).items).toEqual([]);
});

test('erasure takes a member out of the history, and their gender and rating off the list', async () => {
  const { admin, anna, imports } = await smallClub();
  await imports.importMembers(
    upload(`number;name;gender;rating\n${anna.federationNo};Anna Quast;F;5`),
  );
  await inSystem(world.services, async (scope) =>
    eraseMemberships(scope, await membershipsOf(scope, anna.accountId)),
  );
  expect(await tablesHolding(world.services, 'Anna Quast')).toEqual(['list_entry']);
  const entry = await admin.api.members.entry({ federationNo: anna.federationNo });
  expect([entry.gender, entry.ratings]).toEqual([null, {}]);
});

test('bookings are undone by the same route, and leave the Undo of the list open', async () => {
  const { club, admin, imports } = await smallClub();
  await addCourt(club, 'Baan 1');
  await imports.importMembers(upload('number;name\n11111111;Noa'));
  await imports.importBookings(upload('Baan;Datum;Van;Tot\nBaan 1;2027-02-20;19:00;20:00'));
  const booked = async () => (await admin.api.courts.day({ date: '2027-02-20' })).bookings.length;
  const { id } = (await imports.undoable()).items.find(({ kind }) => kind === 'bookings');
  expect(await booked()).toBe(1);

  await imports.undo({ id });
  expect(await booked()).toBe(0);
  expect(await imports.details({ id })).toMatchObject({
    undone: true,
    canUndo: false,
    bookings: {
      courts: [{ name: 'Baan 1' }],
      added: { items: [{ start: expect.stringContaining('2027-02-20T19:00') }] },
      removed: { count: 0 },
    },
  });
  expect((await imports.undoable()).items).toMatchObject([{ kind: 'members' }]);
});
