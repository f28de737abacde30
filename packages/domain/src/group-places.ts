/** Who gets the places of a group's date, and in which teams. */
import { type Round, drawRound } from './draw';
import { seatsIn } from './games';
import type { Format } from './sports';
import type { Teams } from './teams';

export interface Regular {
  id: string;
  level: number;
  sitOuts: number;
  /** When they last sat out, or 0. */
  lastSatOut: number;
  played: number;
}

interface PlacesRequest {
  /** Everybody who is in. */
  regulars: Regular[];
  format: Format;
  courts: number;
  /** Pairs who never share a court. */
  apart: [string, string][];
  /** The group's earlier dates, oldest first. */
  earlier: Round[];
  seed: number;
}

/** Whoever sat out most comes first, then whoever did so last, then whoever played least. */
export const byTurn = (one: Regular, other: Regular) =>
  other.sitOuts - one.sitOuts ||
  other.lastSatOut - one.lastSatOut ||
  one.played - other.played ||
  one.id.localeCompare(other.id);

/** Each in turn takes the first court with room and with nobody whom they may not meet. */
function fillCourts({ regulars, format, courts, apart }: PlacesRequest): Regular[][] {
  const size = seatsIn(format);
  const clash = (one: Regular, other: Regular) =>
    apart.some((pair) => pair.includes(one.id) && pair.includes(other.id));
  const filled = Array.from({ length: courts }, (): Regular[] => []);
  for (const regular of [...regulars].sort(byTurn))
    filled
      .find((court) => court.length < size && !court.some((other) => clash(regular, other)))
      ?.push(regular);
  // One player alone is more use as a substitute on the other courts than on a court of their own.
  return filled.filter((court, index) => court.length >= (index === 0 ? 1 : size / 2));
}

/** Each empty seat is drawn as a player of the court's mean level, and then left empty. */
function teamsOn(court: Regular[], { format, earlier, seed }: PlacesRequest): Teams {
  const ids = court.map(({ id }) => id);
  if (format === 'singles') return { a: ids.slice(0, 1), b: ids.slice(1) };
  const level = court.reduce((sum, player) => sum + player.level, 0) / court.length;
  const empty = Array.from({ length: 4 - court.length }, (_, seat) => ({ id: `${seat}`, level }));
  const [teams] = drawRound({ players: [...court, ...empty], courts: 1, earlier, seed }).matches;
  const present = (team: string[] = []) => team.filter((id) => ids.includes(id));
  return { a: present(teams?.a), b: present(teams?.b) };
}

/** Answers with the teams of each court, full courts first, and with those who sit out, in turn. */
export function givePlaces(request: PlacesRequest): { courts: Teams[]; sittingOut: string[] } {
  const filled = fillCourts(request);
  const full = filled.filter((court) => court.length === 4);
  const { apart, earlier, seed } = request;
  const { matches } = drawRound({
    players: full.flat(),
    courts: full.length,
    apart,
    earlier,
    seed,
  });
  const isDrawn = (court: Regular[]) => matches.length === full.length && full.includes(court);
  const others = filled.filter((court) => !isDrawn(court)).map((court) => teamsOn(court, request));
  return {
    courts: matches.length === full.length ? [...matches, ...others] : others,
    sittingOut: [...request.regulars]
      .sort(byTurn)
      .flatMap((regular) => (filled.flat().includes(regular) ? [] : regular.id)),
  };
}
