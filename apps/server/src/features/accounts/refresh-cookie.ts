/** Where a browser keeps its refresh token: out of reach of scripts, and of other sites. */
import { getCookie, setCookie } from '@orpc/server/helpers';
import type { RequestContext } from '../../platform/http/implement';
import { IDLE_LIFETIME } from './sessions';

const NAME = 'clubmatch_refresh';

export const readRefreshCookie = ({ request }: RequestContext) =>
  getCookie(new Headers({ cookie: request.headers.cookie ?? '' }), NAME);

/** Without a token, it removes the cookie. */
export function writeRefreshCookie({ reply, services }: RequestContext, token = ''): void {
  const headers = new Headers();
  setCookie(headers, NAME, token, {
    path: '/api/session',
    httpOnly: true,
    sameSite: 'strict',
    secure: services.settings.publicUrl.startsWith('https:'),
    maxAge: token ? IDLE_LIFETIME / 1000 : 0,
  });
  reply.header('set-cookie', headers.getSetCookie());
}
