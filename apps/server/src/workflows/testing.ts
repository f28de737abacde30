import { inSystem } from '../platform/database/scopes';
import type { fullLife } from '../testing/full-life';
import { givePassword } from '../testing/passwords';
import type { TestMember } from '../testing/scenario';
import type { TestServer } from '../testing/test-server';

/** Time that has really passed, as opposed to a jump of the clock. Every recurring job then runs. */
export async function letPass(server: TestServer, milliseconds: number): Promise<void> {
  server.clock.advance(milliseconds);
  await inSystem(server.services, async ({ db, now }) => {
    await db.updateTable('trustedTime').set({ trustedAt: now }).execute();
    await db.updateTable('job').set({ runAt: now }).where('recurring', '=', true).execute();
  });
  await server.jobs.runDue();
}

export async function deleteAccountOf(server: TestServer, member: TestMember): Promise<void> {
  const password = 'until it is deleted';
  await givePassword(server.services, member, password);
  await server.stranger.accounts.delete({ email: member.email, password });
}

type Life = Pick<Awaited<ReturnType<typeof fullLife>>, 'admin' | 'zoe'>;

/** Every way in which Zoë can leave her club. */
export const departures: [string, (server: TestServer, life: Life) => Promise<unknown>][] = [
  [
    'suspended',
    (_, { admin, zoe: { federationNo } }) =>
      admin.api.safety.setSuspended({ federationNo, suspended: true }),
  ],
  [
    'inactive',
    (_, { admin, zoe: { federationNo } }) =>
      admin.api.members.setActive({ federationNo, active: false }),
  ],
  ['released', (_, { admin, zoe }) => admin.api.members.release({ id: zoe.id })],
  ['deleted', (server, { zoe }) => deleteAccountOf(server, zoe)],
];
