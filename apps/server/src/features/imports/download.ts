import type { IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream';
import { createUnzip } from 'node:zlib';
import { FEED_LIMITS, FILE_LIMITS, type FeedFailure } from '@clubmatch/domain/imports';
import { isAddressRefused, requestPublic } from '../../platform/http/public-request';

export type Download = { bytes: Buffer } | { failure: FeedFailure };

const failed = (code: FeedFailure['code'], value = ''): Download => ({
  failure: { code, value, line: null },
});

const HEADERS = { accept: 'application/json, text/calendar, */*;q=0.1', 'accept-encoding': 'gzip' };

/** The limit on size counts the unpacked bytes. An error in either stream ends the loop. */
async function readBody(response: IncomingMessage): Promise<Download> {
  const isPacked = /gzip|deflate/i.test(response.headers['content-encoding'] ?? '');
  const body = isPacked ? pipeline(response, createUnzip(), () => undefined) : response;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > FILE_LIMITS.bytes) return failed('file_too_large');
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks) };
}

/**
 * Fetches a feed within the limits on time, size and redirects. It connects to public addresses
 * only, apart from those that the operator has allowed.
 */
export async function download(address: string, allowed: string[]): Promise<Download> {
  const stop = new AbortController();
  const deadline = setTimeout(() => stop.abort(), FEED_LIMITS.seconds * 1000);
  let inBody = false;
  try {
    let url = new URL(address.replace(/^webcals?:/i, 'https:'));
    for (let redirects = 0; redirects <= FEED_LIMITS.redirects; redirects += 1) {
      if (!/^https?:$/.test(url.protocol)) return failed('feed_address_refused');
      const response = await requestPublic(url, { allowed, headers: HEADERS, signal: stop.signal });
      const { statusCode = 0, headers } = response;
      inBody = statusCode === 200;
      if (inBody) return await readBody(response);
      response.destroy();
      const isRedirect = statusCode >= 300 && statusCode < 400;
      if (!isRedirect || !headers.location) return failed('feed_status', String(statusCode));
      url = new URL(headers.location, url);
    }
    return failed('feed_redirects');
  } catch (error) {
    if (stop.signal.aborted) return failed('feed_timeout');
    if (inBody) return failed('feed_cut_short');
    return failed(isAddressRefused(error) ? 'feed_address_refused' : 'feed_unreachable');
  } finally {
    clearTimeout(deadline);
  }
}
