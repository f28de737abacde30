/** Turns the changes that tables announce into `changed` frames. */
import type { Change } from '@clubmatch/contract/changes';
import type { ServerFrame } from '@clubmatch/contract/live';
import { groupsReading } from '@clubmatch/contract/staleness';

/** From the triggers that `announce_changes` makes. Without `memberIds` it is for the whole club. */
export type Announcement = Change & { memberIds?: string[] };

/** About what an app's reloads after one write cost the embedded database. */
const SPREAD = { msPerApp: 10, leastMs: 500, mostMs: 60_000 };

/** The more apps hear the same news, the longer they take to ask, so that their queue stays short. */
export const spreadFor = (openApps: number) =>
  Math.min(Math.max(openApps * SPREAD.msPerApp, SPREAD.leastMs), SPREAD.mostMs);

export function changedFrame(announcements: Announcement[], withinMs: number): ServerFrame {
  const merged = new Map<string, string[] | undefined>();
  for (const { thing, about } of announcements) {
    const earlier = merged.has(thing) ? merged.get(thing) : [];
    merged.set(thing, earlier && about && [...new Set([...earlier, ...about])]);
  }
  const changes = [...merged].map(([thing, about]) => ({ thing, about }));
  return { type: 'changed', topics: groupsReading(changes), changes, withinMs };
}

export function byMember(announcements: Announcement[]): Map<string, Announcement[]> {
  const own = new Map<string, Announcement[]>();
  for (const announcement of announcements)
    for (const id of announcement.memberIds ?? [])
      own.set(id, [...(own.get(id) ?? []), announcement]);
  return own;
}
