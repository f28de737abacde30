import { type Logger, pino } from 'pino';
import type { Connection } from './database/connection';
import { type Db, createQueryBuilder } from './database/query-builder';
import type { Mail } from './mail/mailer';
import type { Settings } from './settings';

/** What one server process works with. */
export interface Services {
  settings: Settings;
  connection: Connection;
  /** Only `scopes.ts` queries through this; everything else gets a scope's `db`. */
  database: Db;
  /** The only source of the current time, so that tests can move it. */
  now: () => Date;
  log: Logger;
  /** Stands in for a mail server. The demo keeps its mails this way. */
  keepMail?: (to: string, mail: Mail) => void;
}

export function createServices(
  settings: Settings,
  connection: Connection,
  now = () => new Date(),
): Services {
  // A database error's detail quotes the row, and with it what a member wrote.
  const redact = { paths: ['err.detail', 'err.where'], remove: true };
  const log = pino({ level: settings.logLevel, redact });
  return { settings, connection, database: createQueryBuilder(connection.pool), now, log };
}

/** State that lives as long as a server, such as a cache. It is made on first use. */
export function perServer<T>(create: (services: Services) => T): (services: Services) => T {
  const made = new WeakMap<Services, T>();
  return (services) => {
    const value = made.get(services) ?? create(services);
    made.set(services, value);
    return value;
  };
}
