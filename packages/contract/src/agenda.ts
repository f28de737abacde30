import { type } from 'arktype';
import { Challenge } from './challenges';
import { Match } from './matches';
import { memberRoute } from './route';

export const agendaRefusals = {} as const;

export const agenda = {
  get: memberRoute('GET', '/agenda', 'Pending challenges, and matches without a result').output(
    type({ challenges: Challenge.array(), matches: Match.array() }),
  ),
};
