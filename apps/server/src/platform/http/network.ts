import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Where a request came from, as throttles count it. One IPv6 subscriber has a whole /64. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  // Some proxies add the port, and some hide the address.
  const bare = ipaddr.isValid(ip) ? ip : ip.replace(/^\[|\]?(?::\d+)?$/g, '');
  if (!ipaddr.isValid(bare)) return bare;
  return ipaddr.process(bare).toByteArray().slice(0, 8).join('.');
}
