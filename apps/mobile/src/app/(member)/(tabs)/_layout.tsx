import { useAgendaParts } from '@/features/agenda/parts';
import { useUnread } from '@/features/chat/queries';
import { HomeTabs } from '@/navigation/tabs';

export default function TabsLayout() {
  const toAnswer = useAgendaParts().parts.incoming.length;
  return <HomeTabs badges={{ agenda: toAnswer + useUnread() }} />;
}
