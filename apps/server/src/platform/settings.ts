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

const Environment = type({
  'PORT?': type('string.integer.parse').to('0 <= number <= 65535'),
  'HOST?': 'string',
  'DATA_DIR?': 'string',
  'DATABASE_URL?': address('postgres', 'postgresql'),
  'PUBLIC_URL?': address('https', 'http'),
  'TRUSTED_PROXIES?': IpAddresses,
  'SMTP_URL?': address('smtp', 'smtps'),
  'MAIL_FROM?': 'string',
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
  return {
    port,
    host: given.HOST ?? '127.0.0.1',
    dataDir: resolve(given.DATA_DIR ?? 'data'),
    databaseUrl: given.DATABASE_URL,
    /** Links in mail and calendars are built from this, never from a request's Host header. */
    publicUrl: publicUrl.origin,
    /** Whose X-Forwarded-For says where a request came from, which is what throttles count by. */
    trustedProxies: given.TRUSTED_PROXIES?.split(/, ?/) ?? [],
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Clubmatch <clubmatch@${publicUrl.hostname}>`,
    /** Non-public addresses that a club's booking feed may have all the same. */
    feedAllowedAddresses: given.FEED_ALLOWED_ADDRESSES?.split(/, ?/) ?? [],
    /** With `record`, no push leaves the server. */
    push: given.PUSH ?? 'send',
    /** Non-public addresses that a browser's push service may have all the same. */
    pushAllowedAddresses: given.PUSH_ALLOWED_ADDRESSES?.split(/, ?/) ?? [],
    expoPushUrl: given.EXPO_PUSH_URL ?? 'https://exp.host',
    expoAccessToken: given.EXPO_ACCESS_TOKEN,
    logLevel: given.LOG_LEVEL ?? 'info',
  };
}

export type Settings = ReturnType<typeof readSettings>;
