import type { Match } from '@clubmatch/contract/matches';
import { tom } from '@/testing/render-screen';

export const person = (name: string) => ({ id: name.toLowerCase(), name, photoId: null });
export const me = { id: tom.id, name: tom.name, photoId: null };

/** A time in January 2027. Tests start on Wednesday the 6th, at noon. */
export const january = (day: number, time: string) =>
  `2027-01-${String(day).padStart(2, '0')}T${time}:00+01:00`;

export const aMatch = (changes: Partial<Match> = {}): Match => ({
  id: 'match',
  sport: 'tennis',
  format: 'singles',
  start: january(8, '19:00'),
  minutes: 90,
  status: 'scheduled',
  sides: { a: [me], b: [person('Sanne')] },
  rated: true,
  mySide: 'a',
  looseTeams: false,
  droppedOut: [],
  gameId: null,
  proposal: null,
  court: { state: 'unknown', id: null, name: null, maybeOurs: null },
  threadId: null,
  actions: ['cancel', 'proposeMove', 'recordCourt'],
  laterActions: [],
  ...changes,
});
