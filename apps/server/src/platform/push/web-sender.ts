import type { IncomingMessage } from 'node:http';
import { generateRequestDetails, type RequestOptions } from 'web-push';
import { isAddressRefused, requestPublic } from '../http/public-request';
import type { Services } from '../services';
import {
  type Outcome,
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  type Push,
  type PushSender,
} from './push-sender';
import { vapidKeys } from './vapid-keys';

const AT_ONCE = 20;

/** Null when the subscription's key is no point on the curve, and so never will work. */
function encrypt({ device: { address, keys }, ...content }: Push, options: RequestOptions) {
  try {
    return (
      keys && generateRequestDetails({ endpoint: address, keys }, JSON.stringify(content), options)
    );
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY') return null;
    throw error;
  }
}

export function webSender(services: Services): PushSender {
  const { settings, log } = services;

  function judge({ statusCode = 500, headers }: IncomingMessage): Outcome {
    if (statusCode < 300) return { status: 'accepted' };
    if (statusCode === 404 || statusCode === 410) return { status: 'gone' };
    if (statusCode === 429 || statusCode >= 500)
      return { status: 'retry', notBeforeMs: (Number(headers['retry-after']) || 0) * 1000 };
    log.error({ statusCode }, 'a Web Push service refused a push');
    return { status: 'refused' };
  }

  async function sendOne(push: Push, options: RequestOptions): Promise<Outcome> {
    try {
      const request = encrypt(push, options);
      if (!request) return { status: 'gone' };
      const response = await requestPublic(new URL(request.endpoint), {
        method: request.method,
        headers: request.headers,
        body: request.body,
        allowed: settings.pushAllowedAddresses,
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      response.destroy();
      return judge(response);
    } catch (error) {
      if (isAddressRefused(error)) return { status: 'gone' };
      // An endpoint is a secret, and the error may quote it.
      log.warn({ code: (error as { code?: string }).code }, 'a Web Push did not go out');
      return { status: 'retry' };
    }
  }

  return {
    async send(pushes) {
      const { protocol, hostname } = new URL(settings.publicUrl);
      const subject = protocol === 'https:' ? settings.publicUrl : `mailto:clubmatch@${hostname}`;
      const vapidDetails = { ...(await vapidKeys(services)), subject };
      const options = { vapidDetails, TTL: PUSH_TTL_SECONDS, urgency: 'high' } as const;
      const outcomes: Outcome[] = [];
      for (let start = 0; start < pushes.length; start += AT_ONCE) {
        const some = pushes.slice(start, start + AT_ONCE);
        outcomes.push(...(await Promise.all(some.map((push) => sendOne(push, options)))));
      }
      return outcomes;
    },
    receipts: () => Promise.resolve(new Map()),
  };
}
