import type { Announcement } from '@clubmatch/contract/announcements';
import { useIsFocused } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useMarkSeen } from '../notifications/seen';
import { usePinned } from './queries';

type Props = { announcement: Announcement; children?: ReactNode };

export function AnnouncementCard({ announcement: { text, sport, postedAt }, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const about = sport ? ` · ${t(`sport.${sport}`)}` : '';
  return (
    <Card brand>
      <ListRow
        icon={Megaphone}
        title={t('announcements.fromClub') + about}
        subtitle={format.recent(postedAt)}
      />
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}

/** For the top of the Feed. Whoever has seen one there is not mailed about it. */
export function PinnedAnnouncements() {
  const pinned = usePinned().data?.items ?? [];
  const isFocused = useIsFocused();
  useMarkSeen(({ subjectId }) => isFocused && pinned.some(({ id }) => id === subjectId));
  return pinned.map((one) => <AnnouncementCard key={one.id} announcement={one} />);
}
