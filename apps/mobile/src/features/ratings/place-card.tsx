import type { Place } from '@clubmatch/contract/ratings';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/theme';
import { RatingGraph } from './rating-graph';
import { TierProgress } from './tier-progress';

/** `onShow` is given when the member's own row is too far down to be in sight. */
export function PlaceCard({ place, onShow }: { place: Place; onShow?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { position, of, rating, ranking } = place;
  const cramped = useIsCramped();
  const who = ranking === 'duo' ? t('ratings.yourDuo') : t('app.you');
  return (
    <Card brand testID="own-place">
      <Row wrap={cramped} gap="lg">
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="caption">
            {who} · {position ? t('ratings.position', { position, of }) : t('ratings.noResultYet')}
          </Text>
          <Text variant="display">{format.number(rating)}</Text>
        </Column>
        <View style={{ flex: 1 }}>
          <RatingGraph history={place.history} height={48} />
        </View>
        {onShow && (
          <IconButton
            variant="secondary"
            icon={LocateFixed}
            label={t('ratings.showMe')}
            onPress={onShow}
          />
        )}
      </Row>
      <TierProgress rating={rating} />
    </Card>
  );
}
