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
import { radius, space, useColors, useIsNarrow } from '@/ui/theme';
import { TierBadge } from '@/ui/tier-badge';
import { Faces } from '@/ui/faces';

export function RankingListRow({ row: { position, players, rating } }: { row: RankingRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const me = useMe();
  const narrow = useIsNarrow();
  const own = players.some(({ id }) => id === me.id);
  const tier = tierOf(rating);
  const label = [
    position ?? t('ratings.noResultYet'),
    format.list(players.map(format.name)),
    t(`tier.${tier}`),
    format.number(rating),
    ...(own ? [t('app.you')] : []),
  ];
  const standing = (
    <>
      <TierBadge tier={tier} />
      <Text variant="label" color={position ? 'text' : 'muted'} style={styles.rating}>
        {format.number(rating)}
      </Text>
    </>
  );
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
      <Column grow gap="none">
        {players.map((player) => (
          <Text key={player.id} variant="label" weight={own ? 'extrabold' : undefined}>
            {format.name(player)}
          </Text>
        ))}
        {narrow && (
          <Row wrap justify="space-between">
            {standing}
          </Row>
        )}
      </Column>
      {!narrow && standing}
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
  rating: { minWidth: 42, textAlign: 'right' },
});
