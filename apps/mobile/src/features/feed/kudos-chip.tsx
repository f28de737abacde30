import type { FeedEntry } from '@clubmatch/contract/feed';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';

export function KudosChip({ kudos, onPress }: { kudos: FeedEntry['kudos']; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={Hand}
      label={String(kudos.count)}
      aria-label={`${t('feed.giveKudos')}, ${t('feed.kudos', { count: kudos.count })}`}
      selected={kudos.given}
      onPress={onPress}
    />
  );
}
