import {
  APP_VERSION_HEADER,
  BACKGROUND_HEADER,
  FINGERPRINT_HEADER,
  routes,
} from '@clubmatch/contract/outline';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { versions } from '@/platform/versions';
import { appIsTooOld, online } from './connection';
import { isRefusal, Unreachable } from './failure';
import type { Urgency } from './reloader';
import type { Input, Output, Route } from './routes';
import { serverUrl } from './server-address';
import { usableReply } from './usable-reply';

const TIMEOUT = 10_000;
/** A busy server makes these wait, which is no reason to call the app offline. */
const BACKGROUND_TIMEOUT = 30_000;
const FILE_TIMEOUT = 90_000;

/** What a proxy answers when the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

/**
 * The whole answer or a failure. A phone's own fetch does not promise that: on Android a body that
 * is cut off never ends, not even after an abort.
 */
const fetchWhole = (request: Request) =>
  new Promise<Response>((resolve, reject) => {
    request.signal.addEventListener('abort', reject);
    fetch(request)
      .then(async (response) => {
        const { status, headers } = response;
        return new Response((await response.text()) || null, { status, headers });
      })
      .then(resolve, reject);
  });

/** The answer fills in `madeUnder`, the fingerprint of the server's contract. */
type Exchange = { token?: string; urgency?: Urgency; madeUnder?: string | null };

const link = new OpenAPILink<Exchange>(routes, {
  url: () => serverUrl('/api'),
  headers: ({ context }) => ({
    ...(context.token && { authorization: `Bearer ${context.token}` }),
    ...(context.urgency === 'background' && { [BACKGROUND_HEADER]: '1' }),
    ...(versions.installed && { [APP_VERSION_HEADER]: versions.installed }),
  }),
  async fetch(request, _init, { context }) {
    const response = await fetchWhole(request).catch((cause: unknown) => {
      throw new Unreachable('No answer', { cause });
    });
    if (gatewayStatuses.includes(response.status)) throw new Unreachable(`${response.status}`);
    online.set(true);
    context.madeUnder = response.headers.get(FINGERPRINT_HEADER);
    return response;
  },
});

/** Imports and photos travel slowly, and the server needs a while to read them. */
function timeoutOf(route: Route, urgency?: Urgency) {
  if (/^imports\.|photo/i.test(route)) return FILE_TIMEOUT;
  return urgency === 'background' ? BACKGROUND_TIMEOUT : TIMEOUT;
}

/** One request, checked against the contract. Features use `call`, which adds the token. */
export async function send<R extends Route>(
  route: R,
  input: Input<R>,
  token?: string,
  urgency?: Urgency,
) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutOf(route, urgency));
  try {
    const context: Exchange = { token, urgency };
    const reply = await link.call(route.split('.'), input, { signal: abort.signal, context });
    appIsTooOld.set(false);
    return (await usableReply(route, reply, context.madeUnder)) as Output<R>;
  } catch (error) {
    if (error instanceof Unreachable) online.set(false);
    if (isRefusal(error, 'app_too_old')) appIsTooOld.set(true);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
