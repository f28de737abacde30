import { progressToNextTier, tierOf } from '@clubmatch/domain/tiers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';

export function TierProgress({ rating }: { rating: number }) {
  const { t } = useTranslation();
  const { line, primary } = useColors();
  const progress = progressToNextTier(rating);
  const width = `${100 * (progress?.fraction ?? 1)}%` as const;
  return (
    <Column gap="sm">
      <View style={[styles.bar, { backgroundColor: line }]}>
        <View style={[styles.bar, { backgroundColor: primary, width }]} />
      </View>
      <Row justify="space-between" wrap>
        <Text variant="caption">{t(`tier.${tierOf(rating)}`)}</Text>
        <Text variant="caption">
          {progress
            ? t('ratings.toNext', { points: progress.pointsToGo, tier: t(`tier.${progress.next}`) })
            : t('ratings.topTier')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
