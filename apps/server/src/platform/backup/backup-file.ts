// A backup is gzipped JSON lines: a heading, then batches of rows. Each value is Postgres's own
// text for it, which every version reads back exactly. Gzip's checksum tells a damaged file.
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { type } from 'arktype';
import { freeBytes, MEGABYTE } from '../disk';

export const FORMAT = 'clubmatch backup 1';

/** A backup must not be what fills the disk that the database is on. */
const LEAST_FREE = 32 * MEGABYTE;

const Heading = type({
  format: type.unit(FORMAT),
  takenAt: 'string',
  migrations: 'string[]',
  sequences: 'Record<string, string>',
});
const Batch = type({ table: 'string', columns: 'string[]', rows: '(string | null)[][]' });

export type Heading = typeof Heading.infer;
export type Batch = typeof Batch.infer;

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackupFile(file: string, lines: AsyncIterable<Heading | Batch>) {
  const draft = `${file}.partial`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await pipeline(
      async function* () {
        for await (const line of lines) {
          if (freeBytes(dirname(file)) < LEAST_FREE)
            throw new Error(`There is no room for ${file}.`);
          yield `${JSON.stringify(line)}\n`;
        }
      },
      createGzip({ level: 3 }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* linesOf(file: string): AsyncGenerator<Heading | Batch> {
  const input = connect(createReadStream(file), createGunzip(), () => undefined);
  let shape: typeof Heading | typeof Batch = Heading;
  try {
    for await (const line of createInterface({ input })) {
      yield shape.assert(JSON.parse(line));
      shape = Batch;
    }
    if (shape === Heading) throw new Error('It is empty.');
  } catch (cause) {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new Error(`There is no file ${file}.`, { cause });
    if (syscall) throw cause;
    throw new Error(`${file} is not a Clubmatch backup, or it is damaged.`, { cause });
  } finally {
    input.destroy();
  }
}

/** Reads no further than it must. A damaged file holds what comes before the damage. */
export async function holdsRowsOf(file: string, table: string): Promise<boolean> {
  try {
    for await (const line of linesOf(file))
      if ('table' in line && line.table === table) return true;
  } catch {
    // Restoring it says what is wrong.
  }
  return false;
}

/** Reads the file to its end first, so that damage shows before anything is touched. */
export async function openBackupFile(file: string) {
  let heading: Heading | undefined;
  let rows = 0;
  for await (const line of linesOf(file)) {
    if ('format' in line) heading = line;
    else rows += line.rows.length;
  }
  return {
    ...Heading.assert(heading),
    rows,
    async *batches() {
      for await (const line of linesOf(file)) if ('table' in line) yield line;
    },
  };
}

export type Backup = Awaited<ReturnType<typeof openBackupFile>>;
