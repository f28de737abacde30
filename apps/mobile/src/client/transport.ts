import { contract } from '@clubmatch/contract';
import { ResponseValidationPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { online } from './connection';
import { Unreachable } from './failure';
import type { Input, Output, Route } from './routes';
import { serverUrl } from './server-address';

const TIMEOUT = 10_000;
const FILE_TIMEOUT = 90_000;

/** What a proxy answers when the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

const link = new OpenAPILink<{ token?: string }>(contract, {
  url: () => serverUrl('/api'),
  headers: ({ context }) => (context.token ? { authorization: `Bearer ${context.token}` } : {}),
  plugins: [new ResponseValidationPlugin(contract)],
  async fetch(request) {
    const response = await fetch(request).catch((cause: unknown) => {
      throw new Unreachable('No answer', { cause });
    });
    if (gatewayStatuses.includes(response.status)) throw new Unreachable(`${response.status}`);
    online.set(true);
    return response;
  },
});

/** Imports and photos travel slowly, and the server needs a while to read them. */
const timeoutOf = (route: Route) => (/^imports\.|photo/i.test(route) ? FILE_TIMEOUT : TIMEOUT);

/** One request, checked against the contract. Features use `call`, which adds the token. */
export async function send<R extends Route>(route: R, input: Input<R>, token?: string) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutOf(route));
  try {
    const options = { signal: abort.signal, context: { token } };
    return (await link.call(route.split('.'), input, options)) as Output<R>;
  } catch (error) {
    // A connection that drops halfway through the body surfaces as the cause of a parse error.
    const cutOff = error instanceof Error && error.cause instanceof TypeError;
    if (!(error instanceof Unreachable || abort.signal.aborted || cutOff)) throw error;
    online.set(false);
    throw new Unreachable('No answer', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
