/** Which replies a change makes stale. The server, the app and their tests share this one rule. */
import type { Change, Thing } from './changes';
import { routes as groups } from './outline';

const READ_BY_ALL: Thing[] = ['everything', 'people'];

const sources = new Map<string, readonly string[] | undefined>(
  Object.entries(groups).flatMap(([group, routes]) =>
    Object.entries(routes)
      .filter(([, procedure]) => procedure['~orpc'].route.method === 'GET')
      .map(([name, { '~orpc': procedure }]) => [
        `${group}.${name}`,
        procedure.meta.madeFrom && [...READ_BY_ALL, ...procedure.meta.madeFrom],
      ]),
  ),
);

const reads = (route: string, { thing }: Change) => sources.get(route)?.includes(thing) ?? true;

export interface HeldReply {
  /** Such as `'agenda.get'`. */
  route: string;
  input: unknown;
  /** Undefined while it is being loaded, when it may turn out to mention anything. */
  reply: unknown;
}

export function isStale({ route, input, reply }: HeldReply, changes: Change[]): boolean {
  let text: string | undefined;
  const mentions = (subject: string) => (text ??= JSON.stringify([input, reply])).includes(subject);
  return changes.some(
    (change) =>
      reads(route, change) && (reply === undefined || (change.about?.some(mentions) ?? true)),
  );
}

/** The groups of routes in which a reply may have gone stale. */
export function groupsReading(changes: Change[]): string[] {
  const routes = [...sources.keys()].filter((route) => changes.some((one) => reads(route, one)));
  return [...new Set(routes.map((route) => route.slice(0, route.indexOf('.'))))];
}
