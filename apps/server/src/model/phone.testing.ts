/** A member's open app: the replies that it holds, and the socket that says which have gone stale. */
import { type HeldReply, isStale } from '@clubmatch/contract/staleness';
import { expect } from 'vitest';
import { heardBy, listenAs } from '../platform/live/testing';
import type { Api, TestClub, TestMember } from '../testing/scenario';

type Read = [route: string, input?: object];

/** What every phone has on screen. It also holds the screen of one plan that it has. */
const SCREENS: Read[] = [
  ['agenda.get'],
  ['results.open'],
  ['duos.mine'],
  ['groups.list'],
  ['feed.list', {}],
  ['ratings.ranking', { sport: 'tennis', ranking: 'singles' }],
  ['notifications.unread'],
  ['games.list', { sport: 'padel', format: 'doubles' }],
  ['find.search', { sport: 'tennis', format: 'singles', days: 3 }],
];

type Reply<Group extends keyof Api, Name extends keyof Api[Group]> = Api[Group][Name] extends (
  ...input: never
) => PromiseLike<infer Output>
  ? Output
  : never;

/** The replies from which a member's plans are read. */
export interface Replies {
  'agenda.get': Reply<'agenda', 'get'>;
  'results.open': Reply<'results', 'open'>;
  'duos.mine': Reply<'duos', 'mine'>;
  'groups.list': Reply<'groups', 'list'>;
  'games.list': Reply<'games', 'list'>;
}

async function load(api: Api, [route, input]: Read): Promise<HeldReply> {
  const [group = '', name = ''] = route.split('.');
  const routes = api as unknown as Record<
    string,
    Record<string, (input?: object) => Promise<unknown>>
  >;
  const reply = await routes[group]?.[name]?.(input).catch((error: { code?: string }) => {
    // As in the app, what is gone leaves no reply.
    if (error.code !== 'not_found') throw error;
  });
  return { route, input, reply };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function openPhone(url: string, club: TestClub, member: TestMember) {
  const socket = await listenAs(url, await member.token());
  const loadAll = (reads: Read[]) => Promise.all(reads.map((read) => load(member.api, read)));
  let held = await loadAll(SCREENS);

  return {
    ...member,
    replies: () =>
      Object.fromEntries(held.map(({ route, reply }) => [route, reply])) as unknown as Replies,

    /** Takes the place of the plan that was open. */
    async show(read: Read) {
      held = [...held.slice(0, SCREENS.length), await load(member.api, read)];
    },

    /** Loads everything again. A reply that the frames did not call stale must be the same. */
    async expectCurrent({ clockMoved }: { clockMoved: boolean }) {
      const frames = await heardBy(club, socket);
      const changes = frames.flatMap((frame) => (frame.type === 'changed' ? frame.changes : []));
      const fresh = await loadAll(held.map(({ route, input }) => [route, input as object]));
      for (const [index, before] of held.entries())
        if (!clockMoved && !isStale(before, changes))
          expect(before.reply, `${member.name} was not told to reload ${before.route}`).toEqual(
            fresh[index]?.reply,
          );
      held = fresh;
    },

    close: () => socket.socket.close(),
  };
}
