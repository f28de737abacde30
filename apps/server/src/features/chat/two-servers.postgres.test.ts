import { closeCodes, roomOf } from '@clubmatch/contract/live';
import { expect, onTestFinished, test } from 'vitest';
import { openConnection } from '../../platform/database/connection';
import { withClient } from '../../platform/database/pool';
import { listenAs } from '../../platform/live/testing';
import { startTestServer } from '../../testing/test-server';
import { setUpWorld } from '../../testing/world';
import { deactivate, say, threadBetween } from './testing';

const world = setUpWorld();

/** Sanne uses the first server, and Daan and Henk listen on a second. */
async function acrossServers() {
  const second = await startTestServer(await openConnection(world), { clock: world.clock });
  onTestFinished(() => second.stop());
  const club = await world.club();
  const [sanne, daan, henk] = [await club.member(), await club.member(), await club.member()];
  const id = await threadBetween(club, sanne, daan, henk);
  const listen = async (member) => listenAs(second.url, await member.token(), roomOf(id));
  return { club, sanne, henk, id, daans: await listen(daan), henks: await listen(henk) };
}

test('messages and the end of a membership reach another server', async () => {
  const { club, sanne, henk, id, daans, henks } = await acrossServers();
  await deactivate(club, henk);
  const message = await say(sanne, id, 'Hello');
  expect(await daans.next('message')).toMatchObject({ message });
  expect(await henks.closed).toBe(closeCodes.membershipInactive);
  expect(henks.frames).toEqual([]);
});

test('after its link to the database dropped, a server admits everyone again and has them catch up', async () => {
  const { sanne, henk, id, daans, henks } = await acrossServers();
  // One transaction cuts the links and deactivates, so no server can hear of it.
  await withClient(world.services.connection.pool, (client) =>
    client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen %';
      set local role clubmatch_system;
      update list_entry set active = false where federation_no = '${henk.federationNo}'`),
  );
  await daans.next('ready');
  expect(await henks.closed).toBe(closeCodes.membershipInactive);
  const message = await say(sanne, id, 'Back again');
  expect(await daans.next('message')).toMatchObject({ message });
  expect(henks.frames).toEqual([]);
});
