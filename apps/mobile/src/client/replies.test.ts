import { tom } from '@/testing/render-screen';
import { aMatch } from '../features/matches/testing';
import { OtherVersion } from './failure';
import { checkedReply, isKnownFrame } from './replies';

const conversation = (id, kind) => ({
  id,
  about: { kind, id, sport: 'tennis', startsAt: null },
  others: [],
  unread: 0,
  last: null,
});

test('a list skips the items of a kind that this version does not know, and keeps its cursor', () => {
  const items = ['ladder', 'match', 'ladder', 'game'].map((kind, at) =>
    conversation(`${at}`, kind),
  );
  expect(checkedReply('chat.conversations', { items, next: 'more' })).toEqual({
    items: [conversation('1', 'match'), conversation('3', 'game')],
    next: 'more',
  });
});

test('a member who also plays a new sport stays signed in with the others', () => {
  const me = { ...tom, sports: [{ sport: 'squash', selfLevel: 2 }, ...tom.sports] };
  expect(checkedReply('members.me', me)).toEqual(tom);
});

test('a new action costs a match that button only, and a new field costs nothing', () => {
  const match = aMatch({ actions: ['cancel'] });
  const newer = { ...match, actions: ['bookLights', 'cancel'], lights: true };
  expect(checkedReply('matches.get', newer)).toMatchObject(match);
});

test('a reply is refused when the unknown is in no list, or when its items lack a field', () => {
  expect(() => checkedReply('chat.thread', conversation('1', 'ladder'))).toThrow(OtherVersion);
  expect(() => checkedReply('chat.unread', { items: [{ unread: 1 }] })).toThrow(OtherVersion);
});

test('a frame that names something new still tells of the rest', () => {
  const changes = [{ thing: 'ladders' }, { thing: 'plans' }];
  expect(isKnownFrame({ type: 'changed', topics: ['ladders'], changes, withinMs: 0 })).toBe(true);
  expect(isKnownFrame({ type: 'cheering' })).toBe(false);
});
