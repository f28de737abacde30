import type { Person } from '@clubmatch/contract/fields';
import type { Player, Standing } from './players';

/** A member or a duo, as one side of a possible game. */
export interface Contender {
  id: string;
  players: Person[];
  level: number;
  rating: number;
  matchesPlayed: number;
  hidden: boolean;
  /** Those that all its players are in. Two contenders who share none are kept apart. */
  circles: number;
  duoId: string | null;
  week: number[];
  free: number[];
}

const shared = (one: number[], other: number[]) =>
  one === other ? one : one.map((mask, day) => mask & (other[day] ?? 0));

export function contenderOf(id: string, standing: Standing, one: Player, other = one): Contender {
  const [level, rating, matchesPlayed] = standing;
  return {
    id,
    players: one === other ? [one.person] : [one.person, other.person],
    level,
    rating,
    matchesPlayed,
    hidden: one.hidden || other.hidden,
    circles: one.circles & other.circles,
    duoId: one.duoId,
    week: shared(one.week, other.week),
    free: shared(one.free, other.free),
  };
}

/** In tenths, as it is shown. */
export const levelGap = (own: Contender, other: Contender) =>
  Math.round((other.level - own.level) * 10);

/** The contenders of one ranking. They are listed by id, so that every process pages alike. */
export class Pool {
  readonly #byId = new Map<string, Contender>();
  #list: Contender[] | undefined;

  get(id: string | null | undefined): Contender | undefined {
    return id ? this.#byId.get(id) : undefined;
  }

  get list(): Contender[] {
    return (this.#list ??= [...this.#byId.values()].sort((one, other) =>
      one.id < other.id ? -1 : 1,
    ));
  }

  /** Adds, changes or, without a contender, removes. A change keeps the list as it is. */
  put(id: string, contender: Contender | null | undefined): void {
    const known = this.#byId.get(id);
    if (known && contender) return void Object.assign(known, contender);
    if (contender) this.#byId.set(id, contender);
    if (contender || this.#byId.delete(id)) this.#list = undefined;
  }
}
