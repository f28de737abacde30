import type { FeedEntry } from '@clubmatch/contract/feed';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { MatchHeading } from '@/features/results/match-heading';
import { Scoreboard } from '@/features/results/scoreboard';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row, useShare } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { KudosChip } from './kudos-chip';

type Props = { entry: FeedEntry; onKudos: (entry: FeedEntry) => void };

export function FeedCard({ entry, onKudos }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const share = useShare();
  const { match, score, rated, tierChanges, kudos } = entry;
  const own = match.players.some(({ id }) => id === me.id);
  const counted = t('feed.kudos', { count: kudos.count });

  return (
    <Card gap="xs" testID="feed-entry" style={{ paddingBottom: space.sm }}>
      <MatchHeading match={match} />
      <Scoreboard match={match} score={score} />
      <Row wrap justify="flex-end" style={{ rowGap: 0 }}>
        <Row wrap gap="xs" style={share}>
          {!rated && <Badge label={t('results.forFun')} />}
          {tierChanges.map(({ playerIds, tier, direction }) => {
            const players = match.players.filter(({ id }) => playerIds.includes(id));
            const label = t(`feed.${direction}`, {
              count: players.length,
              name: format.list(players.map(format.namesAmong(match.players))),
              tier: t(`tier.${tier}`),
            });
            const tone = direction === 'up' ? 'accent' : 'neutral';
            return <Badge key={playerIds.join()} tone={tone} label={label} />;
          })}
        </Row>
        {own ? (
          <Row gap="xs" accessible role="img" aria-label={counted} style={{ padding: space.sm }}>
            <Icon glyph={Hand} size={16} />
            <Text variant="label" color="muted">
              {kudos.count}
            </Text>
          </Row>
        ) : (
          <KudosChip kudos={kudos} onPress={() => onKudos(entry)} />
        )}
        {own && (
          <IconButton
            icon={ChevronRight}
            label={t('challenges.toMatch')}
            onPress={() => router.push(`/match/${match.id}`)}
          />
        )}
      </Row>
    </Card>
  );
}
