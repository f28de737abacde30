import type { Person } from '@clubmatch/contract/fields';
import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import type { Gender } from '@clubmatch/domain/genders';
import type { Player, Strength } from './players';

/** A member or a duo, as one side of a possible game. */
export interface Contender {
  id: string;
  players: Person[];
  level: number;
  rating: number;
  matchesPlayed: number;
  hidden: boolean;
  /** Null for a duo. */
  gender: Gender | null;
  /** Those that all its players are in. Two contenders who share none are kept apart. */
  circles: number;
  duoId: string | null;
  week: number[];
  free: number[];
}

const shared = (one: number[], other: number[]) =>
  one === other ? one : one.map((mask, day) => mask & (other[day] ?? 0));

export function contenderOf(id: string, strength: Strength, one: Player, other = one): Contender {
  const [level, rating, matchesPlayed] = strength;
  return {
    id,
    players: one === other ? [one.person] : [one.person, other.person],
    level,
    rating,
    matchesPlayed,
    hidden: one.hidden || other.hidden,
    gender: one === other ? one.gender : null,
    circles: one.circles & other.circles,
    duoId: one.duoId,
    week: shared(one.week, other.week),
    free: shared(one.free, other.free),
  };
}

export const tenthsApart = (own: number, other: number) => Math.round((other - own) * 10);

/** In tenths, as it is shown. */
export const levelGap = (own: Contender, other: Contender) => tenthsApart(own.level, other.level);

/** What a search reads of every contender, side by side in memory, in the order of the list. */
export interface Columns {
  list: Contender[];
  positions: Map<string, number>;
  /** A mask for each day, one contender after another. */
  free: Int32Array;
  levels: Float64Array;
  /** Their circles, and shifted by `UNPAIRED` the same if they have no duo. Nothing if hidden. */
  audiences: Uint8Array;
}

export const UNPAIRED = 2;

function write({ free, levels, audiences }: Columns, position: number, contender: Contender) {
  const circles = contender.hidden ? 0 : contender.circles;
  free.set(contender.free, position * MAX_DAYS_AHEAD);
  levels[position] = contender.level;
  audiences[position] = circles | (contender.duoId ? 0 : circles << UNPAIRED);
}

/** The contenders of one ranking. They are listed by id, so that every process pages alike. */
export class Pool {
  readonly #byId = new Map<string, Contender>();
  #columns: Columns | undefined;

  get(id: string | null | undefined): Contender | undefined {
    return id ? this.#byId.get(id) : undefined;
  }

  get columns(): Columns {
    if (this.#columns) return this.#columns;
    const list = [...this.#byId.values()].sort((one, other) => (one.id < other.id ? -1 : 1));
    const columns = {
      list,
      positions: new Map(list.map(({ id }, position) => [id, position])),
      free: new Int32Array(list.length * MAX_DAYS_AHEAD),
      levels: new Float64Array(list.length),
      audiences: new Uint8Array(list.length),
    };
    list.forEach((contender, position) => write(columns, position, contender));
    return (this.#columns = columns);
  }

  get list(): Contender[] {
    return this.columns.list;
  }

  /** Adds, changes or, without a contender, removes. Only a change keeps the columns. */
  put(id: string, contender: Contender | null | undefined): void {
    const position = this.#columns?.positions.get(id);
    if (contender) this.#byId.set(id, contender);
    else if (!this.#byId.delete(id)) return;

    if (contender && this.#columns && position !== undefined) {
      this.#columns.list[position] = contender;
      write(this.#columns, position, contender);
    } else this.#columns = undefined;
  }
}
