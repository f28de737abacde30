import { setTimeout as wait } from 'node:timers/promises';
import { subscribeToMatches } from '../features/matches/life/events';
import { matchSubscribers } from '../match-subscribers';
import { DatabaseInUseError } from '../platform/database/folder-lock';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { type Opening, openServices } from './open-services';
import { type Call, callServer } from './operator-socket';
import { withProgress } from './progress';

// Whoever has the lock but no socket is another command, or a server that is still starting.
const WAIT_FOR_TURN = { tries: 240, pauseMs: 250 };

const operations = new Map<string, (services: Services, input: never) => Promise<unknown>>();

/**
 * The part of an operator's command that needs the database. The function this returns does the
 * work in this process, or has the running server do it when that has the embedded database open.
 * So `work` neither prints nor reads files, and its input and output are plain data, which may
 * include dates and buffers.
 */
export function defineOperation<Input = void, Output = void>(
  name: string,
  work: (services: Services, input: Input) => Promise<Output>,
  opening?: Opening,
): (input: Input) => Promise<Output> {
  operations.set(name, work);
  return (input) =>
    withProgress(`Running ${name}`, () => carryOut({ name, input }, opening)) as Promise<Output>;
}

export async function perform(services: Services, { name, input }: Call): Promise<unknown> {
  const work = operations.get(name);
  if (!work) throw new Error(`The running server is of a release without "${name}". Restart it.`);
  return work(services, input as never);
}

async function carryOut(call: Call, opening?: Opening): Promise<unknown> {
  // The log shares stdout with the command's own output.
  const settings = readSettings({ LOG_LEVEL: 'warn', ...process.env });
  for (let tries = 1; ; tries++) {
    try {
      const services = await openServices(settings, opening);
      subscribeToMatches(services, matchSubscribers);
      return await perform(services, call).finally(() => services.connection.close());
    } catch (error) {
      if (!(error instanceof DatabaseInUseError) || tries === WAIT_FOR_TURN.tries) throw error;
    }
    const reply = await callServer(settings.dataDir, call);
    if (reply) return reply.output;
    await wait(WAIT_FOR_TURN.pauseMs);
  }
}
