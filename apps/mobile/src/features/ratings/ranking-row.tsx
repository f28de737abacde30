import type { RankingRow } from '@clubmatch/contract/ratings';
import { tierOf } from '@clubmatch/domain/tiers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { TierBadge } from '@/ui/tier-badge';
import { Faces } from '@/ui/faces';

export function RankingListRow({ row: { position, players, rating } }: { row: RankingRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const me = useMe();
  const own = players.some(({ id }) => id === me.id);
  const tier = tierOf(rating);
  const label = [
    position ?? t('ratings.noResultYet'),
    format.list(players.map(format.name)),
    t(`tier.${tier}`),
    format.number(rating),
    ...(own ? [t('app.you')] : []),
  ];
  return (
    <Press
      aria-label={label.join(', ')}
      onPress={() => router.push(`/member/${own ? me.id : players[0]?.id}`)}
      style={[styles.row, own && { backgroundColor: colors.goodFill, borderColor: colors.primary }]}
    >
      <Text variant="label" color="muted" style={styles.position}>
        {position ?? '–'}
      </Text>
      <Faces players={players} size={34} />
      <Row grow wrap justify="space-between" style={{ rowGap: 0 }}>
        <Column gap="none" style={styles.names}>
          {players.map((player) => (
            <Text key={player.id} variant="label" weight={own ? 'extrabold' : undefined}>
              {format.name(player)}
            </Text>
          ))}
        </Column>
        <TierBadge tier={tier} />
      </Row>
      <Text variant="label" color={position ? 'text' : 'muted'} style={styles.rating}>
        {format.number(rating)}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  position: { minWidth: 20 },
  names: { flexGrow: 1, flexBasis: 84 },
  rating: { minWidth: 42, textAlign: 'right' },
});
