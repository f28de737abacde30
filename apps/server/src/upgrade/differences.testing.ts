/**
 * Where today's replies differ from the release's on purpose. `where` is matched against a line
 * such as `sanne games.get.host.name: "Daan" became "Lotte"`. Keep it as narrow as the reason.
 */
export const DIFFERENCES: { where: RegExp; why: string }[] = [
  {
    where: / ratings\.place\.place\.cursor: /,
    why: 'A cursor is only ever passed back, and all lists share one format.',
  },
  {
    where: / clubs\.invitation\.(url|qrSvg): /,
    why: "The link holds the club's invitation code.",
  },
  {
    where: / find\.search\.items.*\.windows.*\.freeCourts: [1-9]\d* became [1-9]/,
    why: "A window's count holds for all of it, or for the part that it names, not for its best hour.",
  },
  {
    where: /games\S*\.host\.(id: "942c3593|name: "Zoë|photoId: null)/,
    why: 'Zoë left two games that she hosted, and hosting passes to somebody who stayed.',
  },
];

/** Lists that have no order, and the fields to sort them by before they are compared. */
export const UNORDERED: Record<string, string[]> = {
  'availability.get.weeks': ['sport'],
  'chat.messages.reads': ['memberId'],
  'chat.unread.items': ['threadId'],
  'feed.headToHead.items': ['sport'],
  'members.levels.items': ['sport'],
  'members.me.sports': ['sport'],
  'overview.get.hours': ['weekday', 'hour'],
};
