import type { EveningPage } from '@clubmatch/contract/evenings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsCramped } from '@/ui/theme';
import { useNames } from './words';

export function Standings({ evening }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const names = useNames(evening);
  const cramped = useIsCramped();
  const { standings } = evening;
  if (standings.length === 0) return <Text color="muted">{t('evenings.noScores')}</Text>;
  return (
    <>
      <RowGroup>
        {standings.map(({ id, place, points, rounds }) => (
          <Row key={id} testID="standing" accessible>
            <Text variant="label" color="muted" style={styles.place}>
              {place ?? '–'}
            </Text>
            {!cramped && <Avatar person={names.person(id)} size={34} />}
            <Column grow gap="none">
              <Text variant="label" weight={id === me.id ? 'extrabold' : undefined}>
                {format.name(names.person(id))}
              </Text>
              <Text variant="caption">{t('evenings.pointsIn', { points, count: rounds })}</Text>
            </Column>
            <Text variant="heading">{format.number(points / rounds, 1)}</Text>
          </Row>
        ))}
      </RowGroup>
      <Text variant="caption">{t('evenings.howStandingsCount')}</Text>
    </>
  );
}

const styles = StyleSheet.create({ place: { minWidth: 20 } });
