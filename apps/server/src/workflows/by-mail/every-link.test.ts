import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { putOnList } from '../../features/accounts/testing';
import { arrangeMatch, challenge } from '../../features/challenges/testing';
import { hostGame } from '../../features/games/testing';
import { nextRun } from '../../features/invitations/testing';
import { listAddress } from '../../features/notifications/mail/testing';
import { inSystem } from '../../platform/database/scopes';
import { openMailbox } from '../../platform/mail/testing';
import { setUpWorld } from '../../testing/world';

const mailbox = await openMailbox();
const world = setUpWorld(() => ({ env: { SMTP_URL: mailbox.url } }));
afterAll(() => mailbox.close());

const everyRow = () =>
  inSystem(world.services, async ({ db }) => {
    const { rows: tables } = await sql`
      select format('select %L || t::text as row from %I t', table_name, table_name) as query
      from information_schema.tables where table_schema = 'public' and table_type = 'BASE TABLE'`.execute(
      db,
    );
    const everything = tables.map(({ query }) => query).join(' union all ');
    return (await sql.raw(`${everything} order by 1`).execute(db)).rows;
  });

const pathsIn = (markup: string) =>
  [...markup.matchAll(/href="(?:http:\/\/localhost:3000)?(\/[^"]*)"/g)].map(([, path]) =>
    path.replaceAll('&#38;', '&'),
  );

test('fetching every link in every kind of mail, and every link on those pages, changes no row', async () => {
  const club = await world.club();
  const [admin, daan] = [await club.member({ admin: true }), await club.member()];
  await listAddress(club, daan);
  await listAddress(club, admin);
  const name = 'Robin Kuipers';
  const federationNo = await putOnList(club, { fullName: name, email: 'robin@example.org' });
  const at = (day: number) => `2027-01-0${day}T19:00:00+01:00`;
  const { invitations, announcements } = admin.api;
  const [language, email] = ['nl', daan.email];

  await arrangeMatch(daan, admin, at(5));
  await challenge(admin, daan, [at(6)]);
  const gameId = await hostGame(admin, at(7), { inviteeIds: [daan.id] });
  await announcements.post({
    id: randomUUID(),
    text: 'Frost',
    sport: null,
    pinnedUntil: '2027-01-05',
  });
  await invitations.allowByName({ allowed: true });
  await invitations.toGame({ id: randomUUID(), name, gameId });
  await invitations.sendTest({ language, note: '' });
  await invitations.send({ language, note: '' });
  await daan.api.notifications.proveAddress();
  await world.stranger.accounts.requestSignInMail({ email, language });
  await world.stranger.accounts.requestReset({ email, language });
  await world.stranger.accounts.mailClaimCode({ federationNo, language });
  await nextRun(world, 3 * 60_000);

  const paths = new Set(mailbox.take().flatMap(({ html }) => pathsIn(html)));
  const before = await everyRow();
  for (const path of paths) {
    await fetch(world.url + path, { method: 'HEAD' });
    const response = await fetch(world.url + path);
    const body = await response.text();
    if (!path.startsWith('/api/')) continue;
    expect(response.status, path).toBe(200);
    expect(Buffer.byteLength(body)).toBeLessThan(20_000);
    for (const further of pathsIn(body)) paths.add(further);
  }
  expect(await everyRow()).toEqual(before);
  const kinds = [...paths].map((path) => /^(?:\/api)?\/([\w-]*)/.exec(path)[1]);
  expect(kinds).toEqual(
    expect.arrayContaining(
      'answer unsubscribe prove-address join stop-invitations sign-in-link reset-password feed'.split(
        ' ',
      ),
    ),
  );
  expect([...paths].some((path) => path.endsWith('.ics'))).toBe(true);
});
