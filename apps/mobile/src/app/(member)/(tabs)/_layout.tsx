import { useAgendaParts } from '@/features/agenda/parts';
import { useUnread } from '@/features/chat/queries';
import { useUnreadNotices } from '@/features/notifications/queries';
import { useSavingAhead } from '@/navigation/saving-ahead';
import { HomeTabs } from '@/navigation/tabs';

export default function TabsLayout() {
  useSavingAhead();
  const { incoming } = useAgendaParts().parts;
  // A notice about something that waits for an answer is counted once, as that answer.
  const news = (useUnreadNotices().data?.items ?? []).filter(
    ({ subjectId }) => !incoming.some(({ key }) => key === subjectId),
  );
  return <HomeTabs badges={{ agenda: incoming.length + news.length + useUnread() }} />;
}
