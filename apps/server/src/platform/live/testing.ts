import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIVE_PATH, type ServerFrame } from '@clubmatch/contract/live';
import { sql } from 'kysely';
import { WebSocket } from 'ws';
import type { ClubScope } from '../database/scopes';
import { LIVE_CHANNEL } from './announce';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

export const liveUrl = (url: string) => url.replace(/^http/, 'ws') + LIVE_PATH;

/** A socket that has said nothing yet. */
export async function openSocket(url: string) {
  const socket = new WebSocket(liveUrl(url));
  /** What has come in, and was not taken by `next`. */
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString()) as ServerFrame));
  /** Resolves to the close code. */
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  async function next<Type extends ServerFrame['type']>(type: Type): Promise<FrameOf<Type>> {
    for (;;) {
      const index = frames.findIndex((frame) => frame.type === type);
      if (index >= 0) return frames.splice(index, 1)[0] as FrameOf<Type>;
      await once(socket, 'message');
    }
  }

  const send = (frame: unknown) => socket.send(JSON.stringify(frame));
  return { socket, frames, closed, next, send };
}

/** A member's socket, ready and in these rooms. */
export async function listenAs(url: string, token: string, ...rooms: string[]) {
  const socket = await openSocket(url);
  socket.send({ type: 'hello', token });
  await socket.next('ready');
  for (const room of rooms) {
    socket.send({ type: 'join', room });
    await socket.next('joined');
  }
  return socket;
}

interface Club {
  act(work: (scope: ClubScope) => Promise<unknown>): Promise<unknown>;
}

/** Takes all that a member's socket was sent before now: a club's events keep their order. */
export async function heardBy(club: Club, socket: TestSocket): Promise<ServerFrame[]> {
  const thing = `mark ${randomUUID()}`;
  await club.act(({ db, clubId }) => {
    const mark = JSON.stringify({ type: 'changed', clubId, thing });
    return sql`select pg_notify(${LIVE_CHANNEL}, ${mark})`.execute(db);
  });
  const hasMark = (frame: ServerFrame) =>
    frame.type === 'changed' && frame.changes.some((change) => change.thing === thing);
  while (!socket.frames.some(hasMark)) await once(socket.socket, 'message');

  return socket.frames.splice(0).flatMap((frame): ServerFrame[] => {
    if (frame.type !== 'changed') return [frame];
    const changes = frame.changes.filter((change) => !change.thing.startsWith('mark '));
    return changes.length > 0 ? [{ ...frame, changes }] : [];
  });
}
