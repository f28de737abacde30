// How a command reaches the one process that has the embedded database open. The socket lies in a
// folder that only the server's own user can enter, and that is all the authentication there is.
import { once } from 'node:events';
import { chmodSync, mkdirSync, rmSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { dirname, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { explain } from './explain';

export interface Call {
  name: string;
  input: unknown;
}

type Reply = { output: unknown } | { failure: string };

// The lowest limit among the systems. A longer path is cut short without a word.
const LONGEST_PATH = 103;

function socketPath(dataDir: string): string {
  const path = resolve(dataDir, 'operator/socket');
  if (Buffer.byteLength(path) > LONGEST_PATH) {
    throw new Error(
      `The path ${path} is too long for a socket, so commands cannot reach a running server. ` +
        'Choose a shorter DATA_DIR, or stop the server first.',
    );
  }
  return path;
}

async function receive(socket: Socket): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await once(
    socket.on('data', (chunk: Buffer) => chunks.push(chunk)),
    'end',
  );
  return Buffer.concat(chunks);
}

/** Only call this while holding the database's lock: it removes the socket a crash left behind. */
export async function openOperatorSocket(
  dataDir: string,
  answer: (call: Call) => Promise<unknown>,
): Promise<{ close(): Promise<void> }> {
  const path = socketPath(dataDir);
  mkdirSync(dirname(path), { recursive: true });
  chmodSync(dirname(path), 0o700);
  rmSync(path, { force: true });

  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    void receive(socket)
      .then(async (bytes) => serialize({ output: await answer(deserialize(bytes) as Call) }))
      .catch((error: unknown) => serialize({ failure: explain(error) }))
      .then((reply) => socket.end(reply));
  });
  await once(server.listen(path), 'listening');
  return { close: async () => void (await once(server.close(), 'close')) };
}

/** Gives nothing back when no server listens, in which case nothing was done. */
export async function callServer(
  dataDir: string,
  call: Call,
): Promise<{ output: unknown } | undefined> {
  const socket = connect(socketPath(dataDir));
  try {
    await once(socket, 'connect');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
    throw error;
  }

  const bytes = await receive(socket.end(serialize(call)));
  if (bytes.length === 0) {
    throw new Error('The server stopped before it answered. Check whether the change was made.');
  }
  const reply = deserialize(bytes) as Reply;
  if ('failure' in reply) throw new Error(reply.failure);
  return reply;
}
