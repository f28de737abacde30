import { resolve } from 'node:path';
import { type } from 'arktype';

const address = (...schemes: string[]) =>
  type('string')
    .narrow(
      (value) => URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1)),
    )
    .configure({ expected: `an address that starts with ${schemes.join(':// or ')}://` });

const IpAddresses = type(/^[\da-f.:/]+(?:, ?[\da-f.:/]+)*$/)
  .as<string>()
  .configure({ expected: 'IP addresses or ranges, with commas between' });

const Port = type('string')
  .narrow((value) => /^\d+$/.test(value) && Number(value) <= 65_535)
  .configure({ expected: 'a number from 0 to 65535' })
  .pipe((value) => Number(value));

const matching = (pattern: RegExp, expected: string) => type(pattern).configure({ expected });

const Environment = type({
  'PORT?': Port,
  'METRICS_PORT?': Port,
  'METRICS_HOST?': 'string',
  'IOS_APP?': matching(
    /^\w{10}\.[\w.-]+$/,
    'a team and a bundle id, as in ABCDE12345.app.clubmatch',
  ),
  'ANDROID_APP?': matching(
    /^[\w.]+(?:, ?(?:[\dA-F]{2}:){31}[\dA-F]{2})+$/,
    'a package name and its SHA-256 certificate fingerprints, with commas between',
  ),
  'OLDEST_APP?': matching(/^\d+\.\d+\.\d+$/, 'a version, as in 1.2.0'),
  'HOST?': 'string',
  'DATA_DIR?': 'string',
  'DATABASE_URL?': address('postgres', 'postgresql'),
  'DAILY_BACKUPS?': "'on' | 'off'",
  'PUBLIC_URL?': address('https', 'http'),
  'TRUSTED_PROXIES?': IpAddresses,
  'SMTP_URL?': address('smtp', 'smtps'),
  'MAIL_FROM?': 'string',
  'INVITATIONS_PER_HOUR?': matching(/^[1-9]\d{0,6}$/, 'a whole number of 1 or more'),
  'FEED_ALLOWED_ADDRESSES?': IpAddresses,
  'PUSH?': "'send' | 'record'",
  'PUSH_ALLOWED_ADDRESSES?': IpAddresses,
  'EXPO_PUSH_URL?': address('https', 'http'),
  'EXPO_ACCESS_TOKEN?': 'string',
  'LOG_LEVEL?': "'debug' | 'info' | 'warn' | 'error' | 'silent'",
});

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Environment(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (given instanceof type.errors) {
    // The value stays out of the message: an address may hold a password.
    const problems = given.map((error) => `${error.propString} must be ${error.expected}.`);
    throw new SettingsError(problems.join('\n'));
  }
  const port = given.PORT ?? 3000;
  const publicUrl = new URL(given.PUBLIC_URL ?? `http://localhost:${port}`);
  const [androidName, ...fingerprints] = given.ANDROID_APP?.split(/, ?/) ?? [];
  return {
    port,
    host: given.HOST ?? '127.0.0.1',
    dataDir: resolve(given.DATA_DIR ?? 'data'),
    databaseUrl: given.DATABASE_URL,
    /** A PostgreSQL usually has somebody who looks after it. The embedded database has not. */
    dailyBackups: given.DAILY_BACKUPS ? given.DAILY_BACKUPS === 'on' : !given.DATABASE_URL,
    /** Links in mail and calendars are built from this, never from a request's Host header. */
    publicUrl: publicUrl.origin,
    /** Without one, links lead to localhost, so no invitation is handed out. */
    hasPublicUrl: given.PUBLIC_URL !== undefined,
    /** Whose X-Forwarded-For says where a request came from, which is what throttles count by. */
    trustedProxies: given.TRUSTED_PROXIES?.split(/, ?/) ?? [],
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Clubmatch <clubmatch@${publicUrl.hostname}>`,
    /** For all clubs together. Mail providers limit how much they take in an hour. */
    invitationsPerHour: Number(given.INVITATIONS_PER_HOUR ?? 100),
    /** Non-public addresses that a club's booking feed may have all the same. */
    feedAllowedAddresses: given.FEED_ALLOWED_ADDRESSES?.split(/, ?/) ?? [],
    /** With `record`, no push leaves the server. */
    push: given.PUSH ?? 'send',
    /** Non-public addresses that a browser's push service may have all the same. */
    pushAllowedAddresses: given.PUSH_ALLOWED_ADDRESSES?.split(/, ?/) ?? [],
    expoPushUrl: given.EXPO_PUSH_URL ?? 'https://exp.host',
    expoAccessToken: given.EXPO_ACCESS_TOKEN,
    metricsPort: given.METRICS_PORT,
    metricsHost: given.METRICS_HOST ?? '127.0.0.1',
    /** The phone apps that may open this server's links. */
    iosApp: given.IOS_APP,
    androidApp: androidName ? { name: androidName, fingerprints } : undefined,
    /**
     * An older phone app is told to update. Raise the default with a change that such apps cannot
     * follow.
     */
    oldestApp: given.OLDEST_APP ?? '0.1.0',
    logLevel: given.LOG_LEVEL ?? 'info',
  };
}

export type Settings = ReturnType<typeof readSettings>;
