import { inSystem } from '../../platform/database/scopes';
import { recordingSender } from '../../platform/push/recording-sender';
import type { Server } from '../../server';
import type { TestMember } from '../../testing/scenario';
import { registerDevice } from './devices';

type Signed = Pick<TestMember, 'sessionId'>;

const phoneOf = ({ sessionId }: Signed) => `ExponentPushToken[${sessionId}]`;

/** Runs the jobs that are due, and gives what this device was sent since it was last asked. */
export async function pushesAt(server: Server, address: string) {
  await server.jobs.runDue();
  const { recorded } = recordingSender(server.services);
  const mine = recorded.filter(({ device }) => device.address === address);
  for (const push of mine) recorded.splice(recorded.indexOf(push), 1);
  return mine.map(({ title, body, path }) => ({ title, body, path }));
}

/** Gives each member a phone, and answers with the way to see what is new on it. */
export async function givePhones(server: Server, ...members: Signed[]) {
  await inSystem(server.services, async (scope) => {
    for (const member of members)
      await registerDevice(scope, member.sessionId, { address: phoneOf(member), keys: null });
  });
  return (member: Signed) => pushesAt(server, phoneOf(member));
}
