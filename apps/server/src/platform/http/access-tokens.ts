import { randomBytes, subtle } from 'node:crypto';
import { MINUTE } from '@clubmatch/domain/dates';
import { SignJWT, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../refusal';
import { sharedSecret } from '../secrets';
import type { Services } from '../services';

const LIFETIME = 15 * MINUTE;

export type AccessTokens = Awaited<ReturnType<typeof loadAccessTokens>>;

/** A token names a session and nothing else: club, role and membership are read at each request. */
export async function loadAccessTokens(services: Services) {
  const secret = await sharedSecret(services, 'access tokens', () =>
    randomBytes(32).toString('hex'),
  );
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret, 'hex'), algorithm, false, [
    'sign',
    'verify',
  ]);
  const verified = new LRUCache<string, { sub: string; exp: number }>({ max: 5_000 });

  async function verify(token: string) {
    const options = { algorithms: ['HS256'], currentDate: services.now() };
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(token, key, options).catch(
      () => {
        throw new Refusal('signed_out');
      },
    );
    verified.set(token, payload);
    return payload;
  }

  return {
    sign: (sessionId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(new Date(services.now().getTime() + LIFETIME))
        .sign(key),

    /** The session that a token names. Refuses one that is altered or has expired. */
    async sessionOf(token: string): Promise<string> {
      const { sub, exp } = verified.get(token) ?? (await verify(token));
      if (exp * 1000 <= services.now().getTime()) throw new Refusal('signed_out');
      return sub;
    },
  };
}
