import { randomUUID } from 'node:crypto';
import type { TestClub, TestMember } from '../../testing/scenario';
import { openThread } from './threads';

/** A thread that belongs to no real challenge, for tests of chat alone. */
export const threadBetween = (club: Pick<TestClub, 'act'>, ...members: { id: string }[]) =>
  club.act((scope) =>
    openThread(scope, {
      memberIds: members.map(({ id }) => id),
      about: { kind: 'challenge', id: randomUUID(), sport: 'tennis' },
    }),
  );

export const say = (member: TestMember, threadId: string, body: string) =>
  member.api.chat.send({ threadId, id: randomUUID(), body });

/** Straight on the list, as every route or import that deactivates does in the end. */
export const deactivate = (club: TestClub, { federationNo }: TestMember) =>
  club.act(({ db }) =>
    db
      .updateTable('listEntry')
      .set({ active: false })
      .where('federationNo', '=', federationNo)
      .execute(),
  );
