/** Turns the changes that tables announce into `changed` frames. */
import type { Change } from '@clubmatch/contract/changes';
import type { ServerFrame } from '@clubmatch/contract/live';
import { groupsReading } from '@clubmatch/contract/staleness';

/** From the triggers that `announce_changes` makes. Without `memberIds` it is for the whole club. */
export type AddressedChange = Change & { memberIds?: string[] };

/** When every kind of news comes at once, an app reloads about two replies. */
const SPREAD = { readsPerApp: 2, leastMs: 500, mostMs: 60_000 };

/** The apps that hear the same news ask over as long a time as the server needs to answer them all. */
export const spreadFor = (openApps: number, msPerRead: number) =>
  Math.min(
    Math.max(Math.round(openApps * SPREAD.readsPerApp * msPerRead), SPREAD.leastMs),
    SPREAD.mostMs,
  );

export function changedFrame(addressed: AddressedChange[], withinMs: number): ServerFrame {
  const merged = new Map<string, string[] | undefined>();
  for (const { thing, about } of addressed) {
    const earlier = merged.has(thing) ? merged.get(thing) : [];
    merged.set(thing, earlier && about && [...new Set([...earlier, ...about])]);
  }
  const changes = [...merged].map(([thing, about]) => ({ thing, about }));
  return { type: 'changed', topics: groupsReading(changes), changes, withinMs };
}

export function byMember(addressed: AddressedChange[]): Map<string, AddressedChange[]> {
  const own = new Map<string, AddressedChange[]>();
  for (const change of addressed)
    for (const id of change.memberIds ?? []) own.set(id, [...(own.get(id) ?? []), change]);
  return own;
}
