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
  /** Pairs who never share a court: the one who blocks, and the other. */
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

/** Each takes the first court with room and with nobody whom they may not meet, or is left over. */
function spread(players: Regular[], { format, apart }: PlacesRequest) {
  const size = seatsIn(format);
  const avoids = ({ id }: Regular) => apart.some((pair) => pair.includes(id));
  const clash = (one: Regular, other: Regular) =>
    apart.some((pair) => pair.includes(one.id) && pair.includes(other.id));
  const courts = Array.from({ length: Math.ceil(players.length / size) }, (): Regular[] => []);
  for (const player of [...players.filter(avoids), ...players.filter((one) => !avoids(one))])
    courts
      .find((court) => court.length < size && !court.some((other) => clash(player, other)))
      ?.push(player);
  const leftOver = players.find((player) => !courts.flat().includes(player));
  const blocker = [...players]
    .reverse()
    .find(({ id }) =>
      apart.some(
        (pair) =>
          pair[0] === id &&
          pair.includes(leftOver?.id ?? '') &&
          players.some((other) => other.id === pair[1]),
      ),
    );
  return { courts, blocker };
}

/**
 * The turns alone say who plays, and who has a full court. Passing anybody over would show the group
 * that there is a block. So where two cannot be kept apart, the places are given as if the one who
 * blocks had answered "out".
 */
function fillCourts(
  inTurn: Regular[],
  request: PlacesRequest,
): { filled: Regular[][]; waiting: Regular[] } {
  const size = seatsIn(request.format);
  const onFull = Math.min(request.courts, Math.floor(inTurn.length / size)) * size;
  const rest = inTurn.slice(onFull, request.courts * size);
  // One player alone is more use as a substitute on the other courts than on a court of their own.
  const onShort = onFull === 0 || rest.length >= size / 2 ? rest : [];
  const spreads = [inTurn.slice(0, onFull), onShort].map((players) => spread(players, request));
  const blocker = spreads.find((each) => each.blocker)?.blocker;
  if (blocker)
    return fillCourts(
      inTurn.filter((regular) => regular !== blocker),
      request,
    );
  const filled = spreads.flatMap(({ courts }) => courts);
  return { filled, waiting: inTurn.slice(onFull + onShort.length) };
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

/**
 * Answers with the teams of each court, full courts first, with those who sit out, in turn, and with
 * those who make way for somebody whom they have blocked.
 */
export function givePlaces(request: PlacesRequest) {
  const { filled, waiting } = fillCourts([...request.regulars].sort(byTurn), request);
  const staying = [...filled.flat(), ...waiting];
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
    sittingOut: waiting.map(({ id }) => id),
    makingWay: request.regulars.flatMap((regular) => (staying.includes(regular) ? [] : regular.id)),
  };
}
