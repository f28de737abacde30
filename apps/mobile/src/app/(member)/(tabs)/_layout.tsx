import { HomeTabs } from '@/navigation/tabs';

export default function TabsLayout() {
  return <HomeTabs />;
}
