import { fingerprint } from '@clubmatch/contract/outline';
import { sql } from 'kysely';
import { inClub, inSession, inSystem } from '../database/scopes';
import { backgroundOf } from '../http/background';
import type { Services } from '../services';
import { LIVE_CHANNEL, type LiveEvent } from './announce';
import { type AddressedChange, byMember, changedFrame, spreadFor } from './changes';
import type { Listener, Rooms } from './listener';

const MOST_SOCKETS_A_MEMBER = 20;

interface Club {
  byMember: Map<string, Set<Listener>>;
  /** A club's events are handled in commit order, so nothing overtakes the news that access ended. */
  turn: Promise<void>;
  /** Changes that came in together, and wait for their turn as one. */
  gathering?: AddressedChange[];
}

export type Hub = Awaited<ReturnType<typeof openHub>>;

/** Hands the events of all server processes to the sockets of this one. */
export async function openHub(services: Services, rooms: Rooms) {
  const clubs = new Map<string, Club>();
  /** Counts the moments at which somebody may have lost access. */
  let accessChanges = 0;

  const listenersIn = ({ byMember }: Club, memberIds = [...byMember.keys()]) =>
    [...new Set(memberIds)].flatMap((id) => [...(byMember.get(id) ?? [])]);

  function inTurn(club: Club, work: () => void | Promise<void>) {
    club.turn = club.turn.then(work).catch((err: unknown) => {
      services.log.error({ err }, 'a live event was lost');
      // Reconnecting admits them again and makes them catch up.
      for (const listener of listenersIn(club)) listener.close('serverError');
    });
  }

  /** Asks what a request would be asked, and closes the sockets of those who would be refused. */
  async function readmit(listeners: Listener[]) {
    if (listeners.length === 0) return;
    const { rows } = await inSystem(services, ({ db }) =>
      sql<{ id: string; memberId: string; active: boolean }>`
        select id, member_id, active
        from unnest(${listeners.map(({ sessionId }) => sessionId)}::uuid[]) id, admit(id, false)
      `.execute(db),
    );
    const admissions = new Map(rows.map((row) => [row.id, row]));
    for (const listener of listeners) {
      const admitted = admissions.get(listener.sessionId);
      // A sign-in that moved to another club connects again, as that club's member.
      if (admitted?.memberId !== listener.memberId) listener.close('signedOut');
      else if (!admitted.active) listener.close('membershipInactive');
    }
  }

  const spreadIn = (club: Club | undefined) =>
    spreadFor(club?.byMember.size ?? 0, backgroundOf(services).msPerRead());

  const readyFrame = (clubId: string) =>
    ({ type: 'ready', withinMs: spreadIn(clubs.get(clubId)), contract: fingerprint }) as const;

  function tellChanges(club: Club, addressed: AddressedChange[]) {
    for (const [memberId, own] of byMember(addressed))
      for (const listener of listenersIn(club, [memberId])) listener.send(changedFrame(own, 0));

    const shared = addressed.filter(({ memberIds }) => !memberIds);
    if (shared.length === 0) return;
    const frame = changedFrame(shared, spreadIn(club));
    for (const listener of listenersIn(club)) listener.send(frame);
  }

  function gather(club: Club, change: AddressedChange) {
    if (club.gathering) return void club.gathering.push(change);
    const gathered = (club.gathering = [change]);
    inTurn(club, () => {
      if (club.gathering === gathered) club.gathering = undefined;
      tellChanges(club, gathered);
    });
  }

  async function handle(club: Club, event: Exclude<LiveEvent, { type: 'changed' }>) {
    if (event.type === 'recheckAccess') {
      const { sessionId } = event;
      return readmit(listenersIn(club).filter((one) => !sessionId || one.sessionId === sessionId));
    }
    const named = listenersIn(club, event.memberIds);
    const { news } = event;
    const present = named.filter((listener) => listener.rooms.has(news.room));
    if (news.type !== 'message') return present.forEach((listener) => listener.send(news));
    if (present.length === 0) return;
    const message = await inClub(services, event.clubId, 'read', (scope) =>
      rooms.message(scope, news.room, news.seq),
    );
    for (const listener of present) listener.send({ type: 'message', room: news.room, message });
  }

  function onEvent(payload: string) {
    const event = JSON.parse(payload) as LiveEvent;
    if (event.type === 'recheckAccess') accessChanges += 1;
    const club = clubs.get(event.clubId);
    if (!club) return;
    if (event.type === 'changed') return gather(club, event);
    club.gathering = undefined;
    inTurn(club, () => handle(club, event));
  }

  /** Whatever was sent while the link was down is lost, news of ended access included. */
  function onRecovered() {
    accessChanges += 1;
    for (const [clubId, club] of clubs)
      inTurn(club, async () => {
        await readmit(listenersIn(club));
        for (const listener of listenersIn(club)) listener.send(readyFrame(clubId));
      });
  }

  await services.connection.listen(LIVE_CHANNEL, onEvent, onRecovered);

  return {
    readyFrame,

    /** Refuses as a request would be refused. The listener hears events until it is removed. */
    async admit(sessionId: string, socket: Pick<Listener, 'send' | 'close'>): Promise<Listener> {
      let changesBefore, listener: Listener;
      // A change of access that comes in meanwhile does not find this socket yet, so ask again.
      do {
        changesBefore = accessChanges;
        listener = await inSession(services, sessionId, 'read', ({ clubId, memberId }) =>
          Promise.resolve({ ...socket, clubId, memberId, sessionId, rooms: new Set<string>() }),
        );
      } while (accessChanges !== changesBefore);

      const club: Club = clubs.get(listener.clubId) ?? {
        byMember: new Map(),
        turn: Promise.resolve(),
      };
      const own = club.byMember.get(listener.memberId) ?? new Set();
      clubs.set(listener.clubId, club);
      club.byMember.set(listener.memberId, own.add(listener));
      for (const oldest of [...own].slice(0, -MOST_SOCKETS_A_MEMBER)) oldest.close('tooMany');
      return listener;
    },

    remove(listener: Listener) {
      const club = clubs.get(listener.clubId);
      const own = club?.byMember.get(listener.memberId);
      own?.delete(listener);
      if (own?.size === 0) club?.byMember.delete(listener.memberId);
      if (club?.byMember.size === 0) clubs.delete(listener.clubId);
    },

    /** Lets the events in hand finish, so that the database can close. */
    async stop() {
      const turns = [...clubs.values()].map(({ turn }) => turn);
      clubs.clear();
      await Promise.all(turns);
    },
  };
}
