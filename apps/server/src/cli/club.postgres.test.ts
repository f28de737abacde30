import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { putOnList } from '../features/accounts/testing';
import { clubmatch } from '../testing/command-line';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();
const password = 'a long enough password';

async function run(...args: string[]) {
  const { stdout, stderr } = await clubmatch(args, { DATABASE_URL: world.databaseUrl });
  return stdout || stderr;
}

test('the operator appoints an admin, and gets members in', async () => {
  const club = await world.club({ name: 'TV Noord' });
  const sanne = await club.member();
  const here = ['--club', 'tv noord'];

  expect(await run('member', 'appoint', sanne.federationNo, ...here)).toContain('is an admin');
  expect(await sanne.api.members.me()).toMatchObject({ isAdmin: true });
  expect(await run('member', 'appoint', '99999999', ...here)).toContain(
    '99 is not on the member list',
  );
  expect(await run('member', 'code', sanne.federationNo, ...here)).toContain('has registered');

  const federationNo = await putOnList(club, { isAdmin: true });
  const [code] = /\w{4}-\w{4}/.exec(await run('member', 'code', federationNo, ...here));
  const account = { email: 'robin@example.org', password, device: 'phone' } as const;
  await world.stranger.accounts.register({
    ...account,
    acceptsRules: true,
    language: 'en',
    federationNo,
    code,
  });

  const link = new URL(await run('member', 'reset-link', ' Robin@Example.org'));
  const renewed = { ...account, password: 'another long password' };
  await world.stranger.accounts.resetPassword({
    ...renewed,
    token: link.searchParams.get('token'),
  });
  expect(await world.stranger.accounts.signIn(renewed)).toHaveProperty('accessToken');
});

test('the operator lists clubs and requests, and ends and resumes an affiliation', async () => {
  const daan = await (await world.club({ name: 'TV Zuid' })).member();
  const request = { clubName: 'TV West', city: 'Goes', email: 'a@example.org' };
  await world.stranger.clubs.registerInterest({ id: randomUUID(), ...request });
  expect(await run('club', 'interest')).toMatch(/TV West.*Goes.*a@example.org/);

  expect(await run('club', 'end', '--club', 'TV Oost')).toContain('There is no club "TV Oost"');
  expect(await run('club', 'end', '--club', 'TV Zuid')).toContain('no longer affiliated');
  await expect(daan.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
  expect(await run('club', 'list')).toMatch(/TV Zuid.*false/);

  expect(await run('club', 'resume', '--club', 'TV Zuid')).toContain('is affiliated');
  expect(await daan.api.members.me()).toMatchObject({ id: daan.id });
});

test('a mistake in a command is answered with a sentence that names it', async () => {
  await world.club({ name: 'TV Midden' });
  const create = ['club', 'create', '--name', 'TV Oost', '--city', 'Ede', '--admin-name', 'Sam'];
  const court = ['court', 'add', 'Baan 1', '--sport', 'tennis', '--club', 'TV Midden'];
  const mistakes = {
    '--admin-number must be 8 digits, and "123" is not.': [...create, '--admin-number', '123'],
    '--opens must be a time as HH:MM, and "8u" is not.': [...court, '--opens', '8u'],
    'A court must close later than it opens.': [...court, '--opens', '22:00', '--closes', '09:00'],
  };
  for (const [sentence, command] of Object.entries(mistakes)) {
    expect((await run(...command)).trim()).toBe(`error: ${sentence}`);
  }
});
