import { type } from 'arktype';
import { Challenge } from './challenges';
import { DuoInvite } from './duos';
import { Evening } from './evenings';
import { Game } from './games';
import { Match } from './matches';
import { madeFrom, memberRoute } from './route';

export const agenda = {
  get: memberRoute('GET', '/agenda', 'What is pending, and matches without a result')
    .meta(madeFrom('plans', 'fellowPlayers', 'courts', 'evenings'))
    .output(
      type({
        challenges: Challenge.array(),
        matches: Match.array(),
        /** Called off by somebody else: until their start, or while a score can still be reported. */
        calledOff: Match.array(),
        duoInvites: DuoInvite.array(),
        /** Open games with a seat, an invitation or a place on the waiting list. */
        games: Game.array(),
        /** Club evenings with a place or on the waiting list, and an organiser's next 24 hours. */
        evenings: Evening.array(),
      }),
    ),
};
