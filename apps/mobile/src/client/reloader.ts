/** When an app loads a stale reply again. The `evening` benchmark runs this same code. */
import type { Change } from '@clubmatch/contract/changes';
import type { ServerFrame } from '@clubmatch/contract/live';
import { type HeldReply, isStale } from '@clubmatch/contract/staleness';

/** Long enough to merge the frames about one write with the writer's own reload. */
const AT_ONCE_MS = 50;

const EVERYTHING: Change[] = [{ thing: 'everything' }];

/** Nobody is waiting for a request in the background, so the server answers it after the others. */
export type Urgency = 'foreground' | 'background';

/** One screen's use of a reply. Screens that ask the same share one request. */
export interface Reader extends Omit<HeldReply, 'reply'> {
  reply: () => unknown;
  isShown: () => boolean;
  load: (urgency: Urgency) => Promise<unknown>;
}

interface Query {
  readers: Set<Reader>;
  stale: boolean;
  /** The moment that it waits for, if it is on screen. */
  moment?: Moment;
}

interface Moment {
  at: number;
  urgency: Urgency;
  timer: ReturnType<typeof setTimeout>;
}

type Question = Pick<Reader, 'route' | 'input'>;

const idOf = ({ route, input }: Question) => JSON.stringify([route, input]);

export function createReloader(random: () => number = Math.random) {
  const queries = new Map<string, Query>();
  /** Over how long the server last asked this club's apps to spread their requests. */
  let clubSpreadMs = 0;
  let sharedTurnAt = -Infinity;
  let latestInBackground = Promise.resolve();

  const shownReader = ({ readers }: Query) => [...readers].find((reader) => reader.isShown());

  function cancel(query: Query) {
    clearTimeout(query.moment?.timer);
    query.moment = undefined;
  }

  /** What is not on screen stays stale until it is shown. */
  async function reloadIfShown(query: Query, urgency: Urgency = 'foreground') {
    cancel(query);
    const reader = shownReader(query);
    if (!query.stale || !reader) return;
    query.stale = false;
    await reader.load(urgency).catch(() => undefined);
  }

  /** One request at a time, so that a busy server gets fewer and its queue stays short. */
  function reloadInBackground(query: Query) {
    const { moment } = query;
    latestInBackground = latestInBackground.then(async () => {
      if (query.moment === moment) await reloadIfShown(query, 'background');
    });
  }

  function reloadAt(query: Query, at: number, urgency: Urgency) {
    const { moment } = query;
    const isMoreUrgent = urgency === 'foreground' && moment?.urgency === 'background';
    if (moment && moment.at <= at && !isMoreUrgent) return;
    cancel(query);
    const reload = urgency === 'background' ? reloadInBackground : reloadIfShown;
    query.moment = { at, urgency, timer: setTimeout(() => void reload(query), at - Date.now()) };
  }

  /** For news that the whole club hears: a random moment, and at most one in each `withinMs`. */
  function sharedTurn(now: number, withinMs: number) {
    if (sharedTurnAt <= now) {
      const rested = sharedTurnAt + withinMs;
      sharedTurnAt = rested > now ? rested : now + random() * withinMs;
    }
    return Math.min(sharedTurnAt, now + withinMs);
  }

  function noteChanges(changes: Change[], withinMs: number) {
    const now = Date.now();
    for (const query of queries.values()) {
      const held = [...query.readers].map((reader) => ({ ...reader, reply: reader.reply() }));
      if (!held.some((reply) => isStale(reply, changes))) continue;
      query.stale = true;
      if (!shownReader(query)) continue;
      if (withinMs > 0) reloadAt(query, sharedTurn(now, withinMs), 'background');
      else reloadAt(query, now + AT_ONCE_MS, 'foreground');
    }
  }

  /** For when any reply may be stale in every app at once, as after an outage. */
  const catchUp = () => noteChanges(EVERYTHING, clubSpreadMs);

  return {
    catchUp,

    /** Keeps a reader's reply current until the returned function is called. */
    watch(reader: Reader) {
      const id = idOf(reader);
      const query = queries.get(id) ?? { readers: new Set(), stale: false };
      queries.set(id, query);
      query.readers.add(reader);
      return () => {
        query.readers.delete(reader);
        if (query.readers.size > 0) return;
        cancel(query);
        queries.delete(id);
      };
    },

    /** Whether a reader is keeping this reply current, and no news has outdated it. */
    isCurrent: (question: Question) => queries.get(idOf(question))?.stale === false,

    hear(frame: ServerFrame) {
      if (frame.type === 'changed') {
        clubSpreadMs = frame.withinMs || clubSpreadMs;
        noteChanges(frame.changes, frame.withinMs);
      } else if (frame.type === 'ready') {
        // A server that has just started does not know yet how many apps will come back.
        clubSpreadMs = Math.max(clubSpreadMs, frame.withinMs);
        catchUp();
      }
    },

    /** Call it when another screen has come to the front. */
    loadWhatCameIntoView() {
      for (const query of queries.values()) if (!query.moment) void reloadIfShown(query);
    },

    /** After the member's own write. It resolves when what is on screen is current. */
    async reloadNow() {
      for (const query of queries.values()) query.stale = true;
      await Promise.all([...queries.values()].map((query) => reloadIfShown(query)));
    },
  };
}
