import type { Language } from '@clubmatch/domain/languages';
import type { NoticeKind } from '@clubmatch/domain/notices';
import type { ClubScope } from '../../platform/database/scopes';
import { type Words, deliverNotice } from './delivery';

export type Notice<Values> = { kind: NoticeKind; namesActor?: true } & Record<
  Language,
  (values: Values) => Words
>;

/** Each feature words its own notices, in every language. */
export const defineNotice = <Values>(notice: Notice<Values>) => notice;

interface Occasion<Values> {
  to: string[];
  values: Values;
  /** The app route that a tap opens. */
  path: string;
}

export const wordNotice = <Values>(notice: Notice<Values>, values: Values) => ({
  kind: notice.kind,
  words: { nl: notice.nl(values), en: notice.en(values) },
});

/** Pushes to these members' devices once the transaction commits. Whoever is acting gets none. */
export function notify<Values>(
  scope: ClubScope & { memberId?: string },
  notice: Notice<Values>,
  { to, values, path }: Occasion<Values>,
): void {
  const memberIds = to.filter((id) => id !== scope.memberId);
  if (memberIds.length === 0) return;
  const worded = wordNotice(notice, values);
  const quotes = notice.namesActor && scope.memberId;
  deliverNotice.enqueue(scope, { ...worded, clubId: scope.clubId, memberIds, path, quotes });
}
