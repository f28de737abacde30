import type { Candidate } from '@clubmatch/contract/find';
import { givesNotice } from '@clubmatch/domain/challenges';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { MINUTE } from '@clubmatch/domain/dates';
import { START_STEP_MINUTES, type Span, durations } from '@clubmatch/domain/moments';
import { SLOTS, firstSlot, hourStarts, runsOf, slotRange } from '@clubmatch/domain/slots';
import { toClubIso } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { type Player, type Snapshot, slotSpan } from './snapshot';

const PAGE_SIZE = 20;
const WINDOWS_SHOWN = 2;

type Asker = Pick<MemberScope, 'memberId' | 'now' | 'zone'>;

/** The asker's free time on the first days, without what starts too soon. */
function freeTimeOf(snapshot: Snapshot, me: Player, { now }: Asker, days?: number): number[] {
  return snapshot.edges.slice(0, days).map((edges, day) => {
    const first = edges.findIndex((start) => givesNotice(start, +now));
    return first < 0 ? 0 : (me.free[day] ?? 0) & slotRange(first, SLOTS);
  });
}

function windowsWith(snapshot: Snapshot, mine: number[], other: Player): Span[] {
  return mine.flatMap((mask, day) =>
    runsOf(mask & (other.free[day] ?? 0))
      .filter(([first, end]) => end - first >= 2)
      .map(([first, end]) => slotSpan(snapshot.edges[day], first, end)),
  );
}

function startsIn({ plan, sport }: Snapshot, window: Span, minutes: number, now: Date) {
  const starts = [];
  for (
    let start = window.start;
    start + minutes * MINUTE <= window.end;
    start += START_STEP_MINUTES * MINUTE
  ) {
    starts.push({
      start,
      freeCourts: countFreeCourts(plan, sport, { start, end: start + minutes * MINUTE }, +now),
    });
  }
  return starts;
}

/** In tenths, as it is shown. */
const levelGap = (me: Player, other: Player) => Math.round((other.level - me.level) * 10);

/** Ranks everybody on masks alone, then works out windows and courts for one page. */
export function searchSingles(snapshot: Snapshot, asker: Asker, days: number, offset: number) {
  const me = snapshot.players.get(asker.memberId);
  if (!me) return { items: [], next: null, total: 0 };
  const mine = freeTimeOf(snapshot, me, asker, days);

  // One number a candidate (level gap, first shared hour, position) sorts without a comparator.
  const found: Player[] = [];
  const keys = new Float64Array(snapshot.players.size);
  for (const other of snapshot.players.values()) {
    if (other === me || other.hidden) continue;
    for (let day = 0; day < mine.length; day++) {
      const hours = hourStarts((mine[day] ?? 0) & (other.free[day] ?? 0));
      if (hours === 0) continue;
      const rank = (Math.abs(levelGap(me, other)) * days + day) * SLOTS + firstSlot(hours);
      keys[found.length] = rank * keys.length + found.length;
      found.push(other);
      break;
    }
  }
  const end = offset + PAGE_SIZE;
  const page = [...keys.subarray(0, found.length).sort().subarray(offset, end)].flatMap(
    (key) => found[key % keys.length] ?? [],
  );

  const described = new Map<string, Candidate['windows'][number]>();
  function describe(window: Span) {
    const key = `${window.start} ${window.end}`;
    let known = described.get(key);
    if (!known) {
      const counts = startsIn(snapshot, window, durations[0], asker.now).map(
        ({ freeCourts }) => freeCourts,
      );
      const most = Math.max(...counts.map(Number));
      const freeCourts = most === 0 && counts.includes(null) ? null : most;
      known = {
        start: toClubIso(asker.zone, window.start),
        end: toClubIso(asker.zone, window.end),
        freeCourts,
      };
      described.set(key, known);
    }
    return known;
  }

  const items = page.map((other): Candidate => {
    const windows = windowsWith(snapshot, mine, other);
    return {
      member: other.member,
      rating: other.rating,
      matchesPlayed: other.matchesPlayed,
      levelDifference: levelGap(me, other) / 10,
      windows: windows.slice(0, WINDOWS_SHOWN).map(describe),
      moreWindows: Math.max(windows.length - WINDOWS_SHOWN, 0),
    };
  });
  return { items, next: end < found.length ? String(end) : null, total: found.length };
}

export function momentsWith(snapshot: Snapshot, asker: Asker, otherId: string) {
  const [me, other] = [snapshot.players.get(asker.memberId), snapshot.players.get(otherId)];
  if (!me || !other || other === me || other.hidden) throw notFound();
  const windows = windowsWith(snapshot, freeTimeOf(snapshot, me, asker), other);
  const choices = durations.map((minutes) => ({
    minutes,
    windows: windows
      .map((window) =>
        startsIn(snapshot, window, minutes, asker.now).map(({ start, freeCourts }) => ({
          start: toClubIso(asker.zone, start),
          freeCourts,
        })),
      )
      .filter((starts) => starts.length > 0),
  }));
  return { member: other.member, levelDifference: levelGap(me, other) / 10, choices };
}
