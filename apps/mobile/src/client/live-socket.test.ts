import { closeCodes } from '@clubmatch/contract/live';
import { createLiveSocket } from './live-socket';

async function started() {
  const sockets = [];
  const onMembershipInactive = jest.fn();
  const live = createLiveSocket({
    token: async (rejected) => (rejected ? 'renewed' : 'first'),
    onMembershipInactive,
    connect() {
      const socket = {
        sent: [],
        send: (text) => socket.sent.push(JSON.parse(text)),
        close: jest.fn(),
        says: (frame) => socket.onmessage({ data: JSON.stringify(frame) }),
        accept() {
          socket.onopen();
          socket.says({ type: 'ready', withinMs: 500 });
        },
      };
      sockets.push(socket);
      return socket;
    },
  });
  live.start();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].accept();
  return { live, sockets, onMembershipInactive };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token goes in the first frame, and is renewed once the server turns it down', async () => {
  const { live, sockets } = await started();
  expect(sockets[0].sent).toEqual([{ type: 'hello', token: 'first' }]);

  sockets[0].onclose({ code: closeCodes.signedOut });
  expect(live.send({ type: 'ping' })).toBe(false);
  await jest.advanceTimersByTimeAsync(500);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ type: 'hello', token: 'renewed' }]);
  expect(live.ready.get()).toBe(true);
});

test('a connection that answers pings is kept, and a silent one is replaced', async () => {
  const { sockets } = await started();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'ping' });
  sockets[0].says({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(29_000);
  expect(sockets).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(2000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('waking skips the wait for the next attempt', async () => {
  const { live, sockets } = await started();
  sockets[0].onclose({ code: 1006 });
  live.wake();
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(2);
});

test('frames that are malformed or unknown are passed over', async () => {
  const { live, sockets } = await started();
  const heard = jest.fn();
  live.subscribe(heard);
  sockets[0].onmessage({ data: '{"type"' });
  sockets[0].says({ type: 'from-a-newer-server' });
  sockets[0].says({ type: 'changed', topics: ['agenda'], changes: [], withinMs: 0 });
  expect(heard.mock.calls).toEqual([
    [{ type: 'changed', topics: ['agenda'], changes: [], withinMs: 0 }],
  ]);
});

test('a member who is no longer active does not reconnect', async () => {
  const { live, sockets, onMembershipInactive } = await started();
  sockets[0].onclose({ code: closeCodes.membershipInactive });
  live.wake();
  await jest.runAllTimersAsync();
  expect(onMembershipInactive).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
