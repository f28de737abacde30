/**
 * Reads files in a child process with a limit on time and memory, one at a time, so that no file
 * can stall or crash the server. A worker thread would not do: one that runs out of memory in a
 * single large allocation takes its whole process with it.
 */
import { fork, type ChildProcess } from 'node:child_process';
import { dirname, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import type { BookingOptions, BookingReading } from './booking';
import type { MemberOptions, MemberReading } from './members';
import { FileRefused, refusedReading } from './reading';

export type ReadRequest =
  | { kind: 'members'; bytes: Uint8Array; options: MemberOptions }
  | { kind: 'bookings'; bytes: Uint8Array; options: BookingOptions };

/** Long enough to serve every preview of one import. */
const IDLE_MS = 60_000;

let reader: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** The next message from the child, or undefined if it ends first. */
function reply<Message>(child: ChildProcess): Promise<Message | undefined> {
  return new Promise((resolve) => {
    const settle = (message?: Message) => {
      child.off('message', settle).off('exit', ended).off('error', ended);
      resolve(message);
    };
    const ended = () => settle();
    child.on('message', settle).on('exit', ended).on('error', ended);
  });
}

async function startReader(): Promise<ChildProcess> {
  // The entry point is TypeScript beside this file, or JavaScript beside the server's bundle.
  const here = fileURLToPath(import.meta.url);
  const isSource = extname(here) === '.ts';
  const child = fork(`reader-process${isSource ? '.ts' : '.js'}`, {
    cwd: dirname(here),
    execArgv: [
      `--max-old-space-size=${FILE_LIMITS.readMegabytes}`,
      ...(isSource ? ['--import=tsx'] : []),
    ],
    serialization: 'advanced',
    // Its errors come back as messages; running out of memory would only print a native trace.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (!(await reply(child))) throw new Error('The process that reads files did not start.');
  return child;
}

async function readInChild<Reading>(request: ReadRequest): Promise<Reading | undefined> {
  clearTimeout(idleTimer);
  if (!reader?.connected || reader.killed) reader = await startReader();
  const child = reader;
  const stop = () => child.kill('SIGKILL');
  // While this timer runs it also keeps a command's process alive; the child never does.
  const deadline = setTimeout(stop, FILE_LIMITS.readSeconds * 1000);
  child.unref();
  child.channel?.unref();
  child.send(request);
  const reading = await reply<Reading | Error>(child);
  clearTimeout(deadline);
  idleTimer = setTimeout(stop, IDLE_MS).unref();
  if (reading instanceof Error) throw reading;
  return reading;
}

async function readIsolated<Reading>(request: ReadRequest) {
  if (request.bytes.length > FILE_LIMITS.bytes) {
    return refusedReading<never>(new FileRefused('file_too_large'));
  }
  const turn = queue.then(() => readInChild<Reading>(request));
  queue = turn.catch(() => undefined);
  return (await turn) ?? refusedReading<never>(new FileRefused('file_too_complex'));
}

export const readMemberFile = (bytes: Uint8Array, options: MemberOptions): Promise<MemberReading> =>
  readIsolated<MemberReading>({ kind: 'members', bytes, options });

export const readBookingFile = (
  bytes: Uint8Array,
  options: BookingOptions,
): Promise<BookingReading> => readIsolated<BookingReading>({ kind: 'bookings', bytes, options });
