import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { type } from 'arktype';
import { ById, ClubTime, FreeCourts, NextCursor, Person, Sport, queryNumber } from './fields';
import { memberRoute } from './route';

export const findRefusals = {} as const;

const Candidate = type({
  member: Person,
  rating: 'number',
  matchesPlayed: 'number',
  /** Their level minus the member's own, to one decimal. */
  levelDifference: 'number',
  /** The first few, each with the court count of its best hour. */
  windows: type({ start: ClubTime, end: ClubTime, freeCourts: FreeCourts }).array(),
  moreWindows: 'number',
});
export type Candidate = typeof Candidate.infer;

const Start = type({ start: ClubTime, freeCourts: FreeCourts });

export const find = {
  singles: memberRoute('GET', '/find/singles', 'Clubmates who are free when the member is')
    .input(
      type({
        sport: Sport,
        days: queryNumber(1, MAX_DAYS_AHEAD),
        'cursor?': type(/^\d{1,7}$/).as<string>(),
      }),
    )
    .output(type({ items: Candidate.array(), next: NextCursor, total: 'number' })),
  moments: memberRoute('GET', '/find/singles/{id}/moments', 'Every start shared with one clubmate')
    .input(ById.merge({ sport: Sport }))
    .output(
      type({
        member: Person,
        levelDifference: 'number',
        /** For each duration, the starts that fit, by window. */
        choices: type({ minutes: 'number', windows: Start.array().array() }).array(),
      }),
    ),
};
