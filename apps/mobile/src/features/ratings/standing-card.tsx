import type { Standing } from '@clubmatch/contract/ratings';
import { isNew } from '@clubmatch/domain/ratings';
import { tierOf } from '@clubmatch/domain/tiers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TierBadge } from '@/ui/tier-badge';
import { RatingGraph } from './rating-graph';

export function StandingCard({ standing, memberId }: { standing: Standing; memberId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sport, ranking, rating, level, matchesPlayed, players, history } = standing;
  const partner = players.find(({ id }) => id !== memberId);
  const title =
    ranking === 'duo'
      ? t('ratings.duoWith', {
          sport: t(`sport.${sport}`),
          name: partner && format.name(partner),
        })
      : format.discipline(sport, ranking);

  return (
    <Card gap="sm" onPress={partner && (() => router.push(`/member/${partner.id}`))}>
      <Row wrap>
        <Text variant="label" grow>
          {title}
        </Text>
        {isNew(matchesPlayed) && <Badge label={t('ratings.new')} />}
        <TierBadge tier={tierOf(rating)} />
      </Row>
      <Row gap="lg">
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="title">{format.number(rating)}</Text>
          <Text variant="caption">
            {t('ratings.level', { level: format.number(level, 1) })} ·{' '}
            {t('ratings.matches', { count: matchesPlayed })}
          </Text>
        </Column>
        <View style={{ flex: 1 }}>
          <RatingGraph history={history} height={46} />
        </View>
      </Row>
    </Card>
  );
}
