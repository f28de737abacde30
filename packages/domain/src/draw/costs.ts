/** What makes one draw worse than another. Players are their places in the request's list. */
import type { Court } from './layout';
import type { DrawRequest } from './request';
import { turnsToSitOut } from './turns';

/** Each of these outweighs all that follow it, and the whole of a round's quality. */
export const SHARING_A_COURT_WHEN_APART = 1e11;
const SITTING_OUT_OF_TURN = 1e8;
const PLAYING_WITHOUT_FIXED_PARTNER = 1e6;
const UNMIXED_TEAM = 1e4;

/** The gap is between the teams' means, and the spread between a court's strongest and weakest. */
const WEIGHTS = {
  byLevel: { partnerAgain: 40, opponentAgain: 1, gap: 3, spread: 0.3 },
  // The unit is a place in the standings. The four nearest share a court, and may change partners.
  byStandings: { partnerAgain: 3, opponentAgain: 0, gap: 1, spread: 20 },
};

/** Partners of the last round count as more than one meeting, so that a small group keeps rotating. */
const LAST_PARTNERS_COUNT = 1.5;

export type Costs = ReturnType<typeof costsFor>;

function strengthsOf({ players, standings }: DrawRequest): number[] {
  if (!standings) return players.map(({ level }) => level);
  // Somebody without a score yet joins in the middle.
  const placeOf = (id: string) =>
    standings.includes(id) ? standings.indexOf(id) : (standings.length - 1) / 2;
  const places = players.map(({ id }, player) => ({ player, place: placeOf(id) }));
  const order = places.sort((one, other) => one.place - other.place).map(({ player }) => player);
  return players.map((_, player) => -order.indexOf(player));
}

/**
 * A singles player is their own partner, so playing singles twice costs what a repeated partner
 * does.
 */
export function costsFor(request: DrawRequest) {
  const { players, earlier, together = [], apart = [], mixed, standings } = request;
  const size = players.length;
  const weights = WEIGHTS[standings ? 'byStandings' : 'byLevel'];
  const strengths = strengthsOf(request);
  const turns = turnsToSitOut(
    players.map(({ id }) => id),
    earlier,
  );

  const places = new Map(players.map(({ id }, place) => [id, place]));
  const present = (pairs: (string | undefined)[][]) =>
    pairs
      .map((pair) => pair.flatMap((id) => places.get(id!) ?? []))
      .filter((pair): pair is [number, number] => pair.length === 2);
  const cell = (one: number, other: number) =>
    one < other ? one * size + other : other * size + one;

  // What it costs to make two players partners, or opponents, in this round.
  const asPartners = new Float64Array(size * size);
  const asOpponents = new Float64Array(size * size);

  const fixedPairs = present(together);
  const fixedPartner = new Int32Array(size).fill(-1);
  for (const [one, other] of fixedPairs) [fixedPartner[one], fixedPartner[other]] = [other, one];
  const isParted = (player: number, partner: number) =>
    Number(fixedPartner[player] !== -1 && fixedPartner[player] !== partner);

  players.forEach(({ gender }, one) => {
    for (let other = one; other < size; other++) {
      const unmixed = mixed && other !== one && gender && gender === players[other]!.gender;
      asPartners[cell(one, other)] =
        (isParted(one, other) + isParted(other, one)) * PLAYING_WITHOUT_FIXED_PARTNER +
        (unmixed ? UNMIXED_TEAM : 0);
    }
  });
  for (const pair of present(apart)) {
    asPartners[cell(...pair)]! += SHARING_A_COURT_WHEN_APART;
    asOpponents[cell(...pair)]! += SHARING_A_COURT_WHEN_APART;
  }

  earlier.forEach(({ matches }, round) => {
    const times = round === earlier.length - 1 ? LAST_PARTNERS_COUNT : 1;
    for (const { a, b } of matches) {
      const teams = [a, b].map((team) => [team[0], team.at(-1)]);
      for (const [one, other] of present(teams)) {
        if (fixedPartner[one] !== other)
          asPartners[cell(one, other)]! += times * weights.partnerAgain;
      }
      const opponents = a.flatMap((one) => b.map((other) => [one, other]));
      for (const pair of present(opponents)) asOpponents[cell(...pair)]! += weights.opponentAgain;
    }
  });

  return {
    strengths,
    fixedPairs,
    turns,
    ofSittingOut: (player: number) => SITTING_OUT_OF_TURN * turns[player]!,
    ofCourt(court: Court, lineup: number[]): number {
      const a = lineup[court[0]]!;
      const b = lineup[court[1]]!;
      const c = lineup[court[2]]!;
      const d = lineup[court[3]]!;
      const sa = strengths[a]!;
      const sb = strengths[b]!;
      const sc = strengths[c]!;
      const sd = strengths[d]!;
      return (
        (weights.gap * Math.abs(sa + sb - sc - sd)) / 2 +
        weights.spread * (Math.max(sa, sb, sc, sd) - Math.min(sa, sb, sc, sd)) +
        asPartners[cell(a, b)]! +
        asPartners[cell(c, d)]! +
        asOpponents[cell(a, c)]! +
        asOpponents[cell(a, d)]! +
        asOpponents[cell(b, c)]! +
        asOpponents[cell(b, d)]!
      );
    },
  };
}
