/** What a member can read without signal, also if they never opened it. */
import type { Conversation } from '@clubmatch/contract/chat';
import type { Me } from '@clubmatch/contract/members';
import type { Language } from '@clubmatch/domain/languages';
import { rankingsOf } from '@clubmatch/domain/ratings';
import { formatsOf, type Sport } from '@clubmatch/domain/sports';
import { useEffect, useEffectEvent } from 'react';
import { online } from '@/client/connection';
import { inForeground, live } from '@/client/live';
import type { Output } from '@/client/routes';
import { copy, createSaver, load, type Wanted } from '@/client/saver';
import { useMe } from '@/client/session';
import { periodOf } from '@/features/plans/periods';
import { useLanguage } from '@/i18n/language';

/** Beside those with unread messages, and those of the member's plans. */
const LATEST_CHATS = 10;

const paged = { paged: true };

const chatOf = ({ threadId: id }: { threadId?: string | null }) =>
  id ? [load('chat.thread', { id }), load('chat.messages', { id })] : [];

const conversation = (chat: Conversation) => [
  copy('chat.thread', { id: chat.id }, chat),
  load(
    'chat.messages',
    { id: chat.id },
    { isBehind: (saved) => saved.lastSeq < (chat.last?.seq ?? 0) },
  ),
];

/** One line for each kind of plan. */
function plans(agenda: Output<'agenda.get'>): Wanted[] {
  const { challenges, games } = agenda;
  const matches = [...agenda.matches, ...agenda.calledOff];
  return [
    ...matches.map((match) => copy('matches.get', { id: match.id }, match)),
    ...challenges.map((challenge) => copy('challenges.get', { id: challenge.id }, challenge)),
    ...games.map((game) => copy('games.get', { id: game.id }, game)),
    ...agenda.evenings.map(({ id }) =>
      load('evenings.get', { id }, { own: true, leadsTo: chatOf }),
    ),
    ...[...matches, ...challenges, ...games].flatMap(chatOf),
  ];
}

const ownNews = (language: Language) => [
  load('chat.unread', undefined, { own: true }),
  load(
    'chat.conversations',
    {},
    {
      own: true,
      paged: true,
      leadsTo: ({ items }) =>
        items
          .filter(({ unread }, place) => unread > 0 || place < LATEST_CHATS)
          .flatMap(conversation),
    },
  ),
  load('agenda.get', undefined, { own: true, leadsTo: plans }),
  load('groups.list', undefined, {
    own: true,
    leadsTo: ({ items }) =>
      items.flatMap(({ id, next }) => [
        load('groups.get', { id }, { own: true, leadsTo: chatOf }),
        load('groups.results', { id }, paged),
        ...(next ? [load('groups.date', { id: next.id }, { own: true })] : []),
      ]),
  }),
  load('results.open', undefined, {
    own: true,
    leadsTo: ({ items }) =>
      items.flatMap((result) => [
        copy('results.get', { id: result.match.id }, result),
        load('matches.get', { id: result.match.id }, { own: true }),
      ]),
  }),
  load('notifications.unread', { language }, { own: true }),
  load('notifications.inbox', { language }, { own: true, paged: true }),
];

function tabsOf(sport: Sport, { club }: Me) {
  const week = periodOf('week', club.now.slice(0, 10));
  return [
    ...formatsOf(sport).flatMap((format) => [
      load('find.search', { sport, format, ...week }, paged),
      load('games.list', { sport, format }, paged),
      load('groups.seeking', { sport, format }, paged),
    ]),
    load('evenings.list', { sport }),
    load('find.fours', { sport, ...week }),
    ...rankingsOf(sport).flatMap((ranking) => [
      load('ratings.ranking', { sport, ranking }, paged),
      load('ratings.place', { sport, ranking }),
    ]),
    // For a score that is entered afterwards.
    load('members.clubmates', { sport, search: '' }, paged),
  ];
}

/** The most wanted comes first, since the signal may go at any moment. */
const wantedBy = (me: Me, language: Language) => [
  ...ownNews(language),
  load('safety.standing', undefined),
  load('duos.mine', undefined),
  load('feed.list', {}, paged),
  load('evenings.list', {}),
  load('evenings.played', {}, paged),
  load('announcements.pinned', undefined),
  load('ratings.standings', { id: me.id }),
  load('feed.list', { memberId: me.id }, paged),
  ...me.sports.flatMap(({ sport }) => tabsOf(sport, me)),
  load('availability.get', undefined),
  load('courts.list', undefined),
];

export function useSavingAhead() {
  const me = useMe();
  const language = useLanguage();
  const wanted = useEffectEvent(() => wantedBy(me, language));
  useEffect(() => {
    const saver = createSaver(me.id, () => wanted());
    const stops = [
      live.subscribe((frame) => saver.hear(frame)),
      online.subscribe((isOnline) => (isOnline ? saver.catchUp() : saver.saveWhatIsKnown())),
      inForeground.subscribe((isInFront) => isInFront && saver.catchUp()),
      () => saver.stop(),
    ];
    saver.catchUp();
    return () => stops.forEach((stop) => stop());
  }, [me.id]);
}
