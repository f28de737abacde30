import { Screen } from '@/ui/screen';

export default function Route() {
  return <Screen tab title="ranking" />;
}
