import { useAgenda } from '@/features/agenda/queries';
import { useUnread } from '@/features/chat/queries';
import { HomeTabs } from '@/navigation/tabs';

export default function TabsLayout() {
  const toAnswer = useAgenda().data?.challenges.filter(({ incoming }) => incoming).length ?? 0;
  return <HomeTabs badges={{ agenda: toAnswer + useUnread() }} />;
}
