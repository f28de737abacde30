import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { storage } from '@/platform/storage';
import { refusalError, Unreachable } from './failure';
import { createOutbox } from './outbox-queue';

const write = (id: string) => ({ id, route: 'chat.send', input: { body: id } });
const waiting = (outbox) => outbox.entries.get().map((entry) => entry.id);
const noNetwork = () => Promise.reject(new Unreachable());

async function openOutbox(send, member = 'sanne') {
  const outbox = createOutbox(storage, send);
  await outbox.open(member);
  return outbox;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('through lost requests, lost replies, restarts and a second tab, all arrives in order', async () => {
  const fates = fc.array(fc.constantFrom('answered', 'requestLost', 'replyLost'), {
    size: 'medium',
  });
  const steps = fc.array(fc.constantFrom('write', 'write', 'restart', 'otherTab', 'wait'), {
    minLength: 10,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(fates, steps, async (network, script) => {
      const arrived = new Set<string>();
      const send = async ({ id }) => {
        const fate = network.shift() ?? 'answered';
        if (fate !== 'requestLost') arrived.add(id);
        if (fate !== 'answered') throw new Unreachable();
      };
      const written: string[] = [];
      let tab = await openOutbox(send);
      const otherTab = await openOutbox(send);
      for (const step of script) {
        if (step === 'write') {
          written.push(`message ${99 - written.length}`);
          await tab.add(write(written.at(-1)));
        }
        if (step === 'restart') {
          await tab.open(null);
          tab = await openOutbox(send);
        }
        if (step === 'otherTab') await otherTab.open('sanne');
        if (step === 'wait') await jest.advanceTimersByTimeAsync(2000);
      }
      await jest.runAllTimersAsync();

      expect([...arrived]).toEqual(written);
      expect(await storage.keys('outbox:')).toEqual([]);
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('a refused write keeps its text over a restart, and holds up nothing', async () => {
  const send = jest.fn(async ({ id }) => {
    if (id === 'first') throw refusalError({ code: 'not_found' });
  });
  const outbox = await openOutbox(send);
  await outbox.add(write('first'));
  await outbox.add(write('second'));
  await jest.runAllTimersAsync();

  const restarted = await openOutbox(send);
  await jest.runAllTimersAsync();
  expect(send.mock.calls.map(([entry]) => entry.id)).toEqual(['first', 'second']);
  expect(restarted.entries.get()).toMatchObject([
    { input: { body: 'first' }, refusal: { code: 'not_found' } },
  ]);
});

test('a write that the server keeps failing on is handed back', async () => {
  const outbox = await openOutbox(async ({ id }) => {
    if (id === 'first') throw refusalError({ code: 'server_error' });
  });
  await outbox.add(write('first'));
  await outbox.add(write('second'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(waiting(outbox)).toEqual(['first', 'second']);

  await jest.runAllTimersAsync();
  expect(outbox.entries.get()).toMatchObject([{ id: 'first', refusal: { code: 'server_error' } }]);
});

test('an hour with no network gives up nothing, and tries less and less often', async () => {
  const send = jest.fn(noNetwork);
  const outbox = await openOutbox(send);
  await outbox.add(write('first'));
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(outbox.entries.get()[0].refusal).toBeUndefined();
  expect(send.mock.calls.length).toBeGreaterThan(100);
  expect(send.mock.calls.length).toBeLessThan(250);
});

test("one member never sends another's writes", async () => {
  const send = jest.fn(noNetwork);
  const outbox = await openOutbox(send);
  await outbox.add(write('from Sanne'));
  await outbox.open('daan');
  send.mockClear();
  await jest.runAllTimersAsync();

  expect(send).not.toHaveBeenCalled();
  await outbox.open('sanne');
  expect(waiting(outbox)).toEqual(['from Sanne']);
});
