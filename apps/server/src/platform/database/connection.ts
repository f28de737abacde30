import type { Connection } from './pool';

export type { Connection };

export interface DatabaseLocation {
  databaseUrl?: string | undefined;
  dataDir?: string | undefined;
}

/** With neither an address nor a folder, the database lives in memory. */
export async function openConnection({
  databaseUrl,
  dataDir,
}: DatabaseLocation): Promise<Connection> {
  // Loaded on demand: a server on PostgreSQL should not carry the embedded one in memory.
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  if (dataDir) return (await import('./embedded-folder')).openEmbeddedFolder(dataDir);
  const { connectEmbedded, startEmbedded } = await import('./embedded');
  return connectEmbedded(await startEmbedded());
}
