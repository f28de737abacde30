import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import server from '../../package.json' with { type: 'json' };
import { connectEmbedded, startEmbedded } from '../platform/database/embedded';
import { type Migration, migrate } from '../platform/database/migrate';
import { MIGRATIONS_FOLDER } from '../platform/installation';

const CACHE = join(MIGRATIONS_FOLDER, '../.cache/databases');

/**
 * The files of an embedded database that has had these migrations. Loading them takes a fraction
 * of the time that creating one does, so they are kept on disk.
 */
export async function embeddedImage(migrations: Migration[]): Promise<Blob> {
  const recipe = JSON.stringify([server.dependencies['@electric-sql/pglite'], migrations]);
  const file = join(CACHE, `${createHash('sha256').update(recipe).digest('hex')}.tgz`);
  if (existsSync(file)) return new File([readFileSync(file)], 'image.tgz');

  const isBlank = migrations.length === 0;
  const postgres = await startEmbedded(isBlank ? {} : { loadDataDir: await embeddedImage([]) });
  const connection = await connectEmbedded(postgres);
  try {
    if (!isBlank) await migrate(connection, migrations);
    const image = await postgres.dumpDataDir('gzip');
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, Buffer.from(await image.arrayBuffer()));
    renameSync(`${file}.${process.pid}`, file);
    return image;
  } finally {
    await connection.close();
  }
}
