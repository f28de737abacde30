import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { SLOTS, firstSlot, hourStarts } from '@clubmatch/domain/slots';
import { type Columns, type Contender, tenthsApart } from './pool';

/** Levels run from 1 to 5, so there are 41 gaps in tenths. */
const GAPS = 41;
const HOURS = MAX_DAYS_AHEAD * SLOTS;
const NO_FIT = GAPS * HOURS;

interface Wanted {
  level: number;
  /** The asker's free time, for as many days as they search. */
  mine: number[];
  audience: number;
  excluded: Iterable<string>;
  count: number;
}

/**
 * The first `count` of those who share an hour, by level gap, then by that hour, then by position.
 * There are few enough gaps and hours to sort by counting.
 */
export function rank({ list, positions, free, levels, audiences }: Columns, wanted: Wanted) {
  const { level, audience, count } = wanted;
  const mine = Int32Array.from(wanted.mine);
  const ranks = new Uint16Array(list.length);
  for (const id of wanted.excluded) ranks[positions.get(id) ?? ranks.length] = NO_FIT;
  const tally = new Uint32Array(NO_FIT + 1);

  for (let position = 0; position < ranks.length; position++) {
    let place = NO_FIT;
    if (ranks[position] === 0 && (audiences[position] ?? 0) & audience) {
      for (let day = 0; day < mine.length; day++) {
        const hours = hourStarts((mine[day] ?? 0) & (free[position * MAX_DAYS_AHEAD + day] ?? 0));
        if (hours === 0) continue;
        const gap = Math.abs(tenthsApart(level, levels[position] ?? 0));
        place = gap * HOURS + day * SLOTS + firstSlot(hours);
        break;
      }
    }
    ranks[position] = place;
    tally[place] = (tally[place] ?? 0) + 1;
  }
  const total = list.length - (tally[NO_FIT] ?? 0);

  // The tally becomes where each place starts, as far as is needed.
  const shown = Math.min(count, total);
  let places = 0;
  for (let before = 0; before < shown; places++) {
    const here = tally[places] ?? 0;
    tally[places] = before;
    before += here;
  }
  const ranked = Array<Contender>(shown);
  for (let position = 0; position < ranks.length; position++) {
    const place = ranks[position] ?? NO_FIT;
    if (place >= places) continue;
    const [index, contender] = [tally[place] ?? shown, list[position]];
    if (index < shown && contender) ranked[index] = contender;
    tally[place] = index + 1;
  }
  return { ranked, total };
}
