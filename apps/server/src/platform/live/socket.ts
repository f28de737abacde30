import { ClientFrame, type ServerFrame } from '@clubmatch/contract/frames';
import { closeCodes } from '@clubmatch/contract/live';
import type { WebSocket } from '@fastify/websocket';
import { type } from 'arktype';
import { inSession } from '../database/scopes';
import type { AccessTokens } from '../http/access-tokens';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { tellRoom } from './announce';
import type { Hub } from './hub';
import type { Listener, Rooms } from './listener';

export const SOCKET_LIMITS = {
  frameBytes: 4096,
  helloWithinMs: 10_000,
  frames: 100,
  framesWindowMs: 10_000,
  rooms: 20,
  /** For a client that has stopped reading. */
  unsentBytes: 1024 * 1024,
};

const Frame = type('string.json.parse').to(ClientFrame);

export interface SocketContext {
  services: Services;
  tokens: AccessTokens;
  hub: Hub;
  rooms: Rooms;
}

/** One socket's life: a hello, and then its frames one at a time, in order. */
export function serveSocket(socket: WebSocket, { services, tokens, hub, rooms }: SocketContext) {
  let listener: Listener | undefined;
  let turn = Promise.resolve();
  let window = { start: 0, frames: 0 };

  const isOpen = () => socket.readyState === socket.OPEN;
  const close: Listener['close'] = (reason) => socket.close(closeCodes[reason], reason);
  const helloDeadline = setTimeout(() => close('noHello'), SOCKET_LIMITS.helloWithinMs);

  function send(frame: ServerFrame) {
    if (socket.bufferedAmount > SOCKET_LIMITS.unsentBytes) socket.terminate();
    else if (isOpen()) socket.send(JSON.stringify(frame));
  }

  async function greet(frame: ClientFrame | undefined) {
    if (frame?.type !== 'hello') return close('noHello');
    clearTimeout(helloDeadline);
    listener = await hub.admit(await tokens.sessionOf(frame.token), { send, close });
    if (isOpen()) send(hub.readyFrame(listener.clubId));
    else hub.remove(listener);
  }

  async function answer(frame: ClientFrame | undefined, { sessionId, rooms: joined }: Listener) {
    if (!frame || frame.type === 'hello') return send({ type: 'refused', code: 'invalid_input' });
    if (frame.type === 'ping') return send({ type: 'pong' });
    const { room } = frame;
    if (frame.type === 'leave') return void joined.delete(room);
    if (frame.type === 'typing')
      return inSession(services, sessionId, 'unlocked', async (scope) => {
        const { memberId } = scope;
        const others = (await rooms.members(scope, room)).filter((id) => id !== memberId);
        tellRoom(scope, others, { type: 'typing', room, memberId });
      });
    if (!joined.has(room) && joined.size >= SOCKET_LIMITS.rooms)
      return send({ type: 'refused', code: 'too_many_tries', room });
    await inSession(services, sessionId, 'read', (scope) => rooms.members(scope, room));
    joined.add(room);
    send({ type: 'joined', room });
  }

  function fail(error: unknown, frame: ClientFrame | undefined) {
    const code = error instanceof Refusal ? error.code : undefined;
    if (code === 'signed_out' || code === 'unconfirmed') return close('signedOut');
    if (code === 'membership_inactive') return close('membershipInactive');
    if (code === 'not_found' && frame && 'room' in frame)
      return send({ type: 'refused', code, room: frame.room });
    services.log.error({ err: error }, 'a socket frame failed');
    close('serverError');
  }

  function isTooFast() {
    const now = services.now().getTime();
    if (Math.abs(now - window.start) >= SOCKET_LIMITS.framesWindowMs)
      window = { start: now, frames: 0 };
    return ++window.frames > SOCKET_LIMITS.frames;
  }

  socket.on('message', (data: Buffer) => {
    if (isTooFast()) return close('tooMany');
    const parsed = Frame(data.toString());
    const frame = parsed instanceof type.errors ? undefined : parsed;
    turn = turn
      .then(() => {
        if (isOpen()) return listener ? answer(frame, listener) : greet(frame);
      })
      .catch((error: unknown) => fail(error, frame));
  });

  socket.on('close', () => {
    clearTimeout(helloDeadline);
    if (listener) hub.remove(listener);
  });
}
