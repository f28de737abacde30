import { oc } from '@orpc/contract';
import type { Thing } from './changes';

export interface RouteMeta {
  /** Who may call the route. The server enforces it before any handler runs. */
  access: 'anyone' | 'member' | 'admin';
  /** A write that cannot change who or what is free need not wait for the club's lock. */
  unlocked?: true;
  /** For a route that takes a file, in base64. Any other body is at most 64 KiB. */
  maxBodyBytes?: number;
  /** For a GET: the things whose change can make its reply stale. */
  madeFrom?: Thing[];
}

/** Every GET route declares this: `.meta(madeFrom('plans', 'courts'))`. */
export const madeFrom = (...sources: Thing[]) => ({ madeFrom: sources }) as RouteMeta;

/** `.meta(unlocked)`, as `RouteMeta` describes it. */
export const unlocked = { unlocked: true } as RouteMeta;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const routeFor =
  (access: RouteMeta['access']) => (method: Method, path: `/${string}`, summary: string) =>
    oc.$meta<RouteMeta>({ access }).route({ method, path, summary });

export const publicRoute = routeFor('anyone');
export const memberRoute = routeFor('member');
export const adminRoute = routeFor('admin');
