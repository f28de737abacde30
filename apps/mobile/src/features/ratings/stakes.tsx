import type { Person } from '@clubmatch/contract/fields';
import { outlookOf } from '@clubmatch/domain/ratings';
import { useTranslation } from 'react-i18next';
import type { Input } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { FaceLinks } from '@/ui/faces';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { useStakes } from './queries';

type Props = Input<'ratings.stakes'> & { own: Person[]; other: Person[] };

/** What a win and a loss would do. Until that is known it names the sport, so nothing jumps. */
export function Stakes({ own, other, ...which }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const stakes = useStakes(which).data;
  const stacked = useIsNarrow() || other.length > 1;
  const outlook = (
    <Text variant="heading" center>
      {stakes
        ? t(`ratings.outlook.${outlookOf(stakes.winChance)}`)
        : format.discipline(which.sport, which.format)}
    </Text>
  );
  const change = (
    <Text variant="caption" center>
      {stakes
        ? t('ratings.stakes', { win: format.signed(stakes.win), loss: format.signed(stakes.loss) })
        : ' '}
    </Text>
  );
  const words = (
    <Column gap="none" grow={!stacked}>
      {outlook}
      {change}
    </Column>
  );
  return (
    <Card brand>
      <Row wrap={stacked} justify="center" gap="md">
        <FaceLinks players={own} />
        {stacked ? (
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {t('matches.versus')}
          </Text>
        ) : (
          words
        )}
        <FaceLinks players={other} />
      </Row>
      {stacked && words}
    </Card>
  );
}
