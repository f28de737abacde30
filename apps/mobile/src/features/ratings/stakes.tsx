import type { Person } from '@clubmatch/contract/fields';
import { outlookOf } from '@clubmatch/domain/ratings';
import { useTranslation } from 'react-i18next';
import type { Input } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Faces } from '@/ui/faces';
import { useStakes } from './queries';

type Props = Input<'ratings.stakes'> & { own: Person[]; other: Person[] };

/** What a win and a loss would do. Until that is known it names the game, so nothing jumps. */
export function Stakes({ own, other, ...game }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const stakes = useStakes(game).data;
  return (
    <Card brand>
      <Row>
        <Faces players={own} size={44} />
        <Column gap="none" grow>
          <Text variant="heading" center>
            {stakes
              ? t(`ratings.outlook.${outlookOf(stakes.winChance)}`)
              : format.game(game.sport, game.format)}
          </Text>
          {stakes && (
            <Text variant="caption" center>
              {t('ratings.stakes', {
                win: format.signed(stakes.win),
                loss: format.signed(stakes.loss),
              })}
            </Text>
          )}
        </Column>
        <Faces players={other} size={44} />
      </Row>
    </Card>
  );
}
