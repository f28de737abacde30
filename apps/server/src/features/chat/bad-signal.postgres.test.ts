/** The app's own socket, outbox, transport and thread, against the real server over a bad network. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type Socket, connect, createServer } from 'node:net';
import { setTimeout as realTimeout } from 'node:timers';
import { ORPCError } from '@orpc/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { Unreachable } from '../../../../mobile/src/client/failure';
import { createLiveSocket } from '../../../../mobile/src/client/live-socket';
import { createOutbox } from '../../../../mobile/src/client/outbox-queue';
import { createSocketTransport } from '../../../../mobile/src/features/chat/socket-transport';
import { createThread } from '../../../../mobile/src/features/chat/thread';
import { liveUrl } from '../../platform/live/testing';
import { apiAt } from '../../testing/scenario';
import { seededRandom } from '../../testing/seeded-random';
import { startTestServer } from '../../testing/test-server';
import { setUpWorld } from '../../testing/world';
import { threadBetween } from './testing';

const world = setUpWorld();

/**
 * Passes bytes to whichever server is up. It cuts connections, and drops replies to stored
 * messages.
 */
async function startBadNetwork(random) {
  const open = new Set<Socket>();
  const network = { url: '', port: 0, cuts: 0, lostReplies: 0 };
  const proxy = createServer({ noDelay: true }, (phone) => {
    const server = connect({ host: '127.0.0.1', port: network.port, noDelay: true });
    for (const end of [phone, server]) {
      open.add(end.on('error', () => {}));
      end.on('close', () => [phone, server].forEach((one) => open.delete(one.destroy())));
    }
    let isSend = false;
    phone.on('data', (bytes) => {
      const start = bytes.toString('latin1', 0, 20);
      if (/^[A-Z]+ \/api/.test(start)) isSend = start.startsWith('POST');
      server.write(bytes);
    });
    server.on('data', (bytes) => {
      if (isSend && random.chance(0.05)) network.lostReplies += 1;
      else if (random.chance(0.01)) network.cuts += 1;
      else return void phone.write(bytes);
      phone.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    open.forEach((socket) => socket.destroy());
  });
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}` });
}

/** `disk` is all that outlasts closing the app. */
async function openApp(url, member, threadId, disk = new Map()) {
  const api = apiAt(url, member.token);
  const call = (route, input) =>
    api.chat[route.split('.')[1]](input).catch((error) => {
      throw error instanceof ORPCError && error.code === 'not_found' ? error : new Unreachable();
    });
  const storage = {
    get: async (key) => JSON.parse(disk.get(key) ?? 'null'),
    set: async (key, value) => void disk.set(key, JSON.stringify(value)),
    remove: async (key) => void disk.delete(key),
    keys: async (prefix) => [...disk.keys()].filter((key) => key.startsWith(prefix)),
  };
  const live = createLiveSocket({
    connect: () => new WebSocket(liveUrl(url)),
    token: member.token,
    onMembershipInactive() {},
  });
  const outbox = createOutbox(storage, ({ route, input }) => call(route, input));
  const transport = createSocketTransport({ live, outbox, call });
  const thread = createThread({ transport, threadId, memberId: member.id });
  await outbox.open(member.id);
  live.start();
  const leave = thread.open();
  thread.watch(true);
  async function close() {
    leave();
    live.stop();
    await outbox.open(null);
  }
  onTestFinished(close);
  return { thread, disk, close, seen: () => thread.state.get().messages ?? [] };
}

/**
 * The app's own backoff does the retrying, a thousand times as fast. Longer timeouts stay as they
 * are.
 */
function hurryRetries() {
  const hurried = (work, delay = 0, ...rest) => {
    const isBackoff = !Number.isInteger(delay);
    return realTimeout(work, isBackoff ? delay / 1000 : delay, ...rest);
  };
  vi.stubGlobal('setTimeout', hurried);
  onTestFinished(() => void vi.unstubAllGlobals());
}

const until = ({ thread }, isReached) =>
  new Promise<void>((resolve) => {
    const look = () => isReached(thread.state.get()) && resolve();
    thread.state.subscribe(look);
    look();
  });
const upTo = (seq) => (state) => state.messages?.at(-1)?.seq >= seq;

test('1,000 messages arrive once and in order, through cuts, lost replies and restarts', async () => {
  const club = await world.club();
  const [sanne, daan, henk] = [await club.member(), await club.member(), await club.member()];
  const id = await threadBetween(club, sanne, daan, henk);
  const network = await startBadNetwork(seededRandom(11));
  hurryRetries();
  let server;
  async function restartServer() {
    const stopped = server?.http.close();
    server?.http.server.closeAllConnections();
    await stopped;
    server = await startTestServer(world.services.connection, { clock: world.clock });
    network.port = Number(new URL(server.url).port);
  }
  await restartServer();
  onTestFinished(() => server.http.close());

  const reader = await openApp(network.url, henk, id);
  await until(reader, ({ messages }) => messages);
  const [hers, his] = [await openApp(network.url, sanne, id), await openApp(network.url, daan, id)];
  const texts = Array.from({ length: 500 }, (_, n) => String(n));
  await Promise.all(
    [hers, his].flatMap(({ thread }) => texts.map((text) => thread.send(randomUUID(), text))),
  );

  await until(reader, upTo(200));
  await restartServer();
  await until(reader, upTo(400));
  await hers.close();
  const stillQueued = hers.disk.size;
  await openApp(network.url, sanne, id, hers.disk);
  await until(reader, upTo(700));
  await restartServer();
  await until(reader, ({ messages }) => messages.length >= 1000);
  await until(his, ({ reads }) => reads[henk.id] >= 1000);

  expect(reader.seen().map(({ seq }) => seq)).toEqual(
    Array.from({ length: 1000 }, (_, n) => n + 1),
  );
  for (const sender of [sanne, daan]) {
    const own = reader.seen().filter(({ senderId }) => senderId === sender.id);
    expect(own.map(({ body }) => body)).toEqual(texts);
  }
  expect((await henk.api.chat.messages({ id })).lastSeq).toBe(1000);
  expect(Math.min(network.cuts, network.lostReplies, stillQueued)).toBeGreaterThan(10);
}, 180_000);
