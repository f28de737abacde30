import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { PinnedAnnouncements } from '../announcements/pinned';
import { ComingEvenings } from '../evenings/coming-evenings';
import { PlayedCard } from '../evenings/played-card';
import { useClubFeed } from './club-feed';
import { FeedCard } from './feed-card';
import { KudosChip } from './kudos-chip';

export function FeedScreen() {
  const { t } = useTranslation();
  const { query, items, matches, evenings } = useClubFeed();
  return (
    <Screen tab title={t('tabs.feed')} scroll={false}>
      <List
        query={query}
        header={
          <>
            <PinnedAnnouncements />
            <ComingEvenings />
          </>
        }
        items={items}
        keyOf={(item) => ('match' in item ? item.match.id : item.id)}
        renderItem={(item) =>
          'match' in item ? (
            <FeedCard entry={item} onKudos={matches.toggleKudos} />
          ) : (
            <PlayedCard
              evening={item}
              kudos={<KudosChip kudos={item.kudos} onPress={() => evenings.toggleKudos(item)} />}
            />
          )
        }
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
