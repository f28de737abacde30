import type { PlayedMatch, Report, Result } from '@clubmatch/contract/results';
import type { Score } from '@clubmatch/domain/scores';
import { tom } from '@/testing/render-screen';

const idOf = (ending: string) => `00000000-0000-4000-8000-${ending.padStart(12, '0')}`;

export const lotte = { id: idOf('2'), name: 'Lotte Jansen', photoId: null };

/** Tom is on side B, so that a screen that forgets to turn the score round fails. */
export const played: PlayedMatch = {
  id: idOf('a1'),
  sport: 'tennis',
  format: 'singles',
  start: '2027-01-05T19:00:00+01:00',
  players: [
    { ...lotte, side: 'a' },
    { id: tom.id, name: tom.name, photoId: null, side: 'b' },
  ],
};

export const scoreOf = (...sets: Score['sets']): Score => ({
  format: 'sets',
  ending: 'finished',
  awardedTo: null,
  sets,
});

export const lottesReport: Report = {
  id: idOf('b1'),
  side: 'a',
  by: lotte,
  score: scoreOf([6, 4], [6, 3]),
  teams: { a: [lotte.id], b: [tom.id] },
  actions: ['confirm', 'dispute'],
};

export const resultOf = (changes: Partial<Result> = {}): Result => ({
  match: played,
  status: 'scheduled',
  rated: true,
  added: false,
  looseTeams: false,
  report: null,
  counterReport: null,
  confirmsAt: null,
  dispute: null,
  changes: [],
  ...changes,
});
