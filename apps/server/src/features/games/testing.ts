import { randomUUID } from 'node:crypto';
import type { NewGame } from '@clubmatch/contract/games';
import type { TestMember } from '../../testing/scenario';

/** Ninety minutes of padel for any level, unless the options say otherwise. Answers with its id. */
export async function hostGame(host: TestMember, start: string, options: Partial<NewGame> = {}) {
  const id = randomUUID();
  await host.api.games.create({
    id,
    sport: 'padel',
    format: 'doubles',
    start,
    minutes: 90,
    lowestLevel: 1,
    highestLevel: 5,
    note: '',
    inviteeIds: [],
    ...options,
  });
  return id;
}
