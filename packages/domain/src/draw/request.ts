export interface DrawPlayer {
  id: string;
  level: number;
  /** Read only for a mixed draw. Somebody without one can partner anybody. */
  gender?: string | null;
}

/** Two players a side, or one a side in singles. */
export interface DrawnMatch {
  a: string[];
  b: string[];
}

export interface Round {
  matches: DrawnMatch[];
  /** Those who were there and did not play, by turn or because they asked for a rest. */
  sittingOut: string[];
}

export interface DrawRequest {
  /** Everybody who wants to play this round. */
  players: DrawPlayer[];
  courts: number;
  /** The rounds so far, oldest first. They may name people who have left. */
  earlier: Round[];
  /** The same request with the same seed gives the same round. */
  seed: number;
  /** Pairs who stay partners. A player is in one pair at most. */
  together?: [string, string][];
  /** Pairs who never share a court. */
  apart?: [string, string][];
  mixed?: boolean;
  /** Whether two who are left over play singles on a spare court. */
  singles?: boolean;
  /** For a Mexicano: player ids, leader first. Courts then follow this order instead of levels. */
  standings?: string[];
}
