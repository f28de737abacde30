/** Stand-ins on loopback for the two push services, which answer as their documentation says. */
import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, type ServerResponse, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { importJWK, jwtVerify } from 'jose';

async function serve(
  answer: (request: IncomingMessage, body: Buffer, response: ServerResponse) => unknown,
) {
  const server = createServer((request, response) => {
    void buffer(request)
      .then((body) => answer(request, body, response))
      .catch(() => response.writeHead(400).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, stop: () => server.close().closeAllConnections() };
}

type ExpoMessage = { to: string };

export async function startExpoStandIn() {
  const script = {
    /** Statuses with which the next requests fail. */
    failures: [] as number[],
    /** By token, an error that comes once, in its ticket or in its receipt. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    /** Tokens of another Expo project. */
    foreign: new Set<string>(),
    receiptsReady: true,
  };
  const batches: ExpoMessage[][] = [];
  const authorizations = new Set<string | undefined>();
  const tokenOf = new Map<string, string>();

  function errorFor(token: string, errors: Map<string, string>) {
    const error = errors.get(token);
    errors.delete(token);
    return error
      ? { status: 'error', message: `"${token}" failed`, details: { error } }
      : undefined;
  }

  function ticketFor({ to }: ExpoMessage) {
    const id = randomUUID();
    tokenOf.set(id, to);
    return errorFor(to, script.ticketErrors) ?? { status: 'ok', id };
  }

  const server = await serve(({ url, headers }, body, response) => {
    const reply = (status: number, json: object) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
    const refuse = (status: number, code: string) =>
      reply(status, { errors: [{ code, message: code }] });
    const sent: unknown = JSON.parse(
      (headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body).toString(),
    );
    authorizations.add(headers.authorization);
    const failure = script.failures.shift();
    if (failure) return refuse(failure, failure === 429 ? 'TOO_MANY_REQUESTS' : 'API_ERROR');

    if (url === '/--/api/v2/push/getReceipts') {
      const ids = script.receiptsReady ? (sent as { ids: string[] }).ids : [];
      const receiptFor = (id: string) =>
        errorFor(tokenOf.get(id) ?? '', script.receiptErrors) ?? { status: 'ok' };
      return reply(200, { data: Object.fromEntries(ids.map((id) => [id, receiptFor(id)])) });
    }
    if (url !== '/--/api/v2/push/send') return refuse(404, 'NOT_FOUND');
    const batch = sent as ExpoMessage[];
    if (batch.length > 100) return refuse(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(batch.map(({ to }) => script.foreign.has(to))).size > 1)
      return refuse(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    batches.push(batch);
    return reply(200, { data: batch.map(ticketFor) });
  });
  return { ...server, script, batches, authorizations };
}

/** A browser's keys, and the decryption of RFC 8291. */
function browserKeys() {
  const ecdh = createECDH('prime256v1');
  const [publicKey, auth] = [ecdh.generateKeys(), randomBytes(16)];

  function decrypt(body: Buffer) {
    const [salt, senderKey] = [body.subarray(0, 16), body.subarray(21, 86)];
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
    const secret = Buffer.from(hkdfSync('sha256', ecdh.computeSecret(senderKey), auth, info, 32));
    const derive = (name: string, length: number) =>
      Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
    const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
    cipher.setAuthTag(body.subarray(-16));
    const padded = Buffer.concat([cipher.update(body.subarray(86, -16)), cipher.final()]);
    return padded.subarray(0, padded.lastIndexOf(2)).toString();
  }

  const keys = { p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url') };
  return { keys, decrypt };
}

/** The key that signed a request's VAPID token (RFC 8292). It throws unless the token is good. */
async function signerOf(authorization: string, audience: string) {
  const [, token = '', key = ''] = /^vapid t=(\S+), k=(\S+)$/.exec(authorization) ?? [];
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [1, 33].map((from) => point.subarray(from, from + 32).toString('base64url'));
  const publicKey = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
  await jwtVerify(token, publicKey, { audience, requiredClaims: ['sub', 'exp'] });
  return key;
}

export async function startWebPushStandIn() {
  type Subscription = ReturnType<typeof browserKeys> & {
    serverKey: string;
    /** Statuses with which the next pushes fail. */
    failures: number[];
    received: string[];
  };
  const subscriptions = new Map<string, Subscription>();

  const server = await serve(async ({ url = '', headers }, body, response) => {
    const subscription = subscriptions.get(url);
    if (!subscription) return response.writeHead(404).end();
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm')
      return response.writeHead(400).end();
    if (body.length > 4096) return response.writeHead(413).end();
    const signer = await signerOf(headers.authorization ?? '', `http://${headers.host}`);
    if (signer !== subscription.serverKey) return response.writeHead(403).end();
    const failure = subscription.failures.shift();
    if (failure)
      return response.writeHead(failure, failure === 429 ? { 'retry-after': '120' } : {}).end();
    subscription.received.push(subscription.decrypt(body));
    return response.writeHead(201).end();
  });

  return {
    ...server,
    subscribe(serverKey: string) {
      const path = `/${randomUUID()}`;
      const subscription: Subscription = {
        ...browserKeys(),
        serverKey,
        failures: [],
        received: [],
      };
      subscriptions.set(path, subscription);
      return { ...subscription, endpoint: server.url + path };
    },
  };
}
