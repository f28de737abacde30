/** A notice counts as read once the member has had it, or what it is about, in front of them. */
import type { Unread } from '@clubmatch/contract/notifications';
import { MOST_MARKED_READ } from '@clubmatch/domain/notices';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { inForeground } from '@/client/live';
import { useStore } from '@/client/store';
import { useMarkRead, useUnreadNotices } from './queries';

type UnreadNotice = Unread['items'][number];

export function useMarkSeen(isSeen: (notice: UnreadNotice) => boolean): void {
  const { run, blocked } = useMarkRead();
  const isInFront = useStore(inForeground);
  const seen = (useUnreadNotices().data?.items ?? []).filter(isSeen).slice(0, MOST_MARKED_READ);
  const ids = seen.map(({ id }) => id).join();
  // After a failure they stay unread, until they are next seen.
  const mark = useEffectEvent(() => void run({ ids: ids.split(',') }).catch(() => undefined));
  useEffect(() => {
    if (ids && isInFront && !blocked) mark();
  }, [ids, isInFront, blocked]);
}

/** While a member is signed in: opening a match, game or challenge reads the notices about it. */
export function SeenOnScreen() {
  const segments = usePathname().split('/');
  useMarkSeen(({ subjectId }) => subjectId !== null && segments.includes(subjectId));
  return null;
}
