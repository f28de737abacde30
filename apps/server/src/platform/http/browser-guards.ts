import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

function securityHeaders(publicUrl: string) {
  const policy = [
    "default-src 'self'",
    "script-src 'self'",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    // Photos arrive through the API, and one that is being cropped is still a file.
    "img-src 'self' data: blob:",
    // Older Safaris do not count a socket as 'self'.
    `connect-src 'self' ${publicUrl.replace(/^http/, 'ws')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy': 'geolocation=(), microphone=(), payment=()',
    // The address of a reset link holds its token.
    'referrer-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/** A browser names the page behind each write and socket. A phone names the server, or nothing. */
function isFromAnotherSite({ headers: { origin }, host }: FastifyRequest, publicUrl: string) {
  if (origin === undefined || origin === publicUrl) return false;
  return URL.parse(origin)?.host !== host;
}

/** Keeps other sites from using a member's cookie, opening a socket, or framing the app. */
export function guardAgainstOtherSites(app: FastifyInstance, publicUrl: string): void {
  const headers = securityHeaders(publicUrl);
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(headers);
    done();
  });
  // After the socket plugin has seen the request, or it would leave a refused socket open.
  app.addHook('preParsing', (request, _reply, _body, done) => {
    done(isFromAnotherSite(request, publicUrl) ? new Refusal('other_site') : undefined);
  });
}
