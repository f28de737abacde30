import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { useAgent as filteringAgent } from 'request-filtering-agent';

interface Options {
  /** Non-public addresses that the operator has allowed. */
  allowed: string[];
  method?: string;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
  signal: AbortSignal;
}

/**
 * For an address that came from a user: it connects to public addresses only, and follows no
 * redirect. Not `fetch`, which ignores the agent that checks each address as it is connected to.
 */
export function requestPublic(url: URL, { allowed, headers, body, ...options }: Options) {
  const agent = filteringAgent(url.href, { allowIPAddressList: allowed });
  return new Promise<IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(
        url,
        { ...options, agent, headers: { 'user-agent': 'Clubmatch', ...headers } },
        resolve,
      )
      .on('error', reject)
      .end(body);
  });
}

/** The agent's refusal has no code to go by. */
export const isAddressRefused = (error: unknown) => /is not allowed/.test(String(error));
