import { threadIdOf } from '@clubmatch/contract/live';
import type { Rooms } from '../../platform/live/listener';
import { selectMessages, toMessage } from './messages';
import { participantsOf } from './participants';

export const threadRooms: Rooms = {
  members: async (scope, room) => (await participantsOf(scope, threadIdOf(room))).memberIds,

  async message(scope, room, seq) {
    const row = await selectMessages(scope)
      .where('threadId', '=', threadIdOf(room))
      .where('seq', '=', seq)
      .executeTakeFirstOrThrow();
    return toMessage(scope, row);
  },
};
