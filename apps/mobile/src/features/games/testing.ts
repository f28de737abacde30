import type { Game } from '@clubmatch/contract/games';
import { offered } from '../challenges/testing';
import { person } from '../matches/testing';

export const aGame = (changes: Partial<Game> = {}): Game => ({
  id: 'game',
  sport: 'padel',
  format: 'doubles',
  ...offered(9, '10:00'),
  lowestLevel: 2.5,
  highestLevel: 3.5,
  note: '',
  status: 'open',
  host: person('Lotte'),
  players: [person('Lotte')],
  invited: [],
  freeSeats: 3,
  waiting: 0,
  mine: null,
  fits: true,
  busy: false,
  scheduled: false,
  matchId: null,
  threadId: null,
  link: 'https://club.example/game/game',
  actions: ['join'],
  ...changes,
});
