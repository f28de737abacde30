import { closeCodes, type ClientFrame, type ServerFrame } from '@clubmatch/contract/live';
import { fingerprint } from '@clubmatch/contract/outline';
import { backoff } from './backoff';
import { loadChecks } from './load-checks';
import { createSignal, createStore } from './store';

const HEARTBEAT = 20_000;

/** Reads the frames of one connection, and checks them unless its server has the app's own contract. */
function frameReader(isKnownFrame: (frame: unknown) => boolean) {
  let madeUnder: string | undefined;
  return (data: unknown) => {
    try {
      const frame = JSON.parse(String(data)) as ServerFrame;
      if (frame.type === 'ready') madeUnder = frame.contract;
      return madeUnder === fingerprint || isKnownFrame(frame) ? frame : null;
    } catch {
      return null;
    }
  };
}

type Options = {
  connect: () => WebSocket;
  /** Asked before each attempt, with the token that the server last turned down. */
  token: (rejected?: string) => Promise<string>;
  onMembershipInactive: () => void;
};

/** The one connection to the server. Between `start` and `stop` it keeps coming back. */
export function createLiveSocket({ connect, token, onMembershipInactive }: Options) {
  /** True from the server's `ready` until the connection ends. */
  const ready = createStore(false);
  const frames = createSignal<ServerFrame>();
  let current: { socket?: WebSocket } | undefined;
  let wanted = false;
  let failures = 0;
  let rejected: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delay: number, next: () => void) {
    clearTimeout(timer);
    timer = setTimeout(next, delay);
  }

  function hangUp() {
    clearTimeout(timer);
    const socket = current?.socket;
    current = undefined;
    socket?.close();
    ready.set(false);
  }

  function retry() {
    hangUp();
    after(backoff(failures++), () => void open());
  }

  /** False when there is no connection to send it on. */
  function send(frame: ClientFrame) {
    if (ready.get()) current?.socket?.send(JSON.stringify(frame));
    return ready.get();
  }

  /** A connection that dies in a tunnel never closes by itself, so silence has to be tested. */
  function ping() {
    send({ type: 'ping' });
    after(HEARTBEAT / 2, retry);
  }

  function receive(frame: ServerFrame | null) {
    after(HEARTBEAT, ping);
    if (!frame) return;
    if (frame.type === 'ready') {
      failures = 0;
      ready.set(true);
    }
    frames.emit(frame);
  }

  async function open() {
    hangUp();
    const attempt: typeof current = (current = {});
    const needs = await Promise.all([token(rejected), loadChecks()]).catch(() => null);
    if (current !== attempt) return;
    if (!needs) return retry();

    const [hello, { isKnownFrame }] = needs;
    const read = frameReader(isKnownFrame);
    const socket = (attempt.socket = connect());
    after(HEARTBEAT / 2, retry);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'hello', token: hello }));
    socket.onmessage = (event) => current === attempt && receive(read(event.data));
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (current !== attempt) return;
      if (code === closeCodes.signedOut) rejected = hello;
      if (code !== closeCodes.membershipInactive) return retry();
      stop();
      onMembershipInactive();
    };
  }

  function start() {
    wanted = true;
    failures = 0;
    void open();
  }

  function stop() {
    wanted = false;
    hangUp();
  }

  /** The network or the app has come back: skip the wait, or test the connection that is there. */
  function wake() {
    if (ready.get()) ping();
    else if (wanted && !current) void open();
  }

  return { ready, subscribe: frames.subscribe, send, start, stop, wake };
}
