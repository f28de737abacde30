import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { PinnedAnnouncements } from '../announcements/pinned';
import { FeedCard } from './feed-card';
import { useFeed } from './queries';

export function FeedScreen() {
  const { t } = useTranslation();
  const feed = useFeed();
  return (
    <Screen tab title={t('tabs.feed')} scroll={false}>
      <List
        query={feed}
        header={<PinnedAnnouncements />}
        items={feed.items}
        keyOf={({ match }) => match.id}
        renderItem={(entry) => <FeedCard entry={entry} onKudos={feed.toggleKudos} />}
        empty={
          <EmptyState
            icon={Activity}
            title={t('feed.empty')}
            message={t('feed.emptyHint')}
            action={{ label: t('ratings.findGame'), onPress: () => router.navigate('/find') }}
          />
        }
      />
    </Screen>
  );
}
