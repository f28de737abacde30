import { type Block, blocksOf, weekOf } from '@clubmatch/domain/slots';
import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import List from 'lucide-react-native/icons/list';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Exceptions } from './exceptions';
import { useDemand, useAvailability } from './queries';
import { TimesSheet } from './times-sheet';
import { WeekGrid } from './week-grid';
import { useWeeks } from './weeks';

const MORNINGS = [0, 1, 2, 3, 4].map((weekday) => ({ weekday, from: '09:00', to: '12:00' }));
const EVENINGS = [0, 1, 2, 3, 4].map((weekday) => ({ weekday, from: '19:00', to: '22:00' }));
const WEEKEND = [5, 6].map((weekday) => ({ weekday, from: '09:00', to: '17:00' }));

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams();
  const query = useAvailability();
  const sport = useSport();
  const { weekFor, change, undo, status, refused } = useWeeks(query, sport.value);
  const [entering, setEntering] = useState(false);
  const [painting, setPainting] = useState(false);

  const shade = useDemand(sport.value).data?.shade ?? undefined;
  const week = weekFor(sport.value);
  const add = (blocks: Block[]) => change(weekOf([...blocksOf(week), ...blocks]));
  const sources = week.some(Boolean)
    ? []
    : sport.options.filter((other) => weekFor(other).some(Boolean));

  return (
    <Screen
      title={t('availability.title')}
      back="/find"
      header={
        <>
          <SportPicker {...sport} />
          {refused && (
            <>
              <Banner
                tone="danger"
                message={t('availability.notSaved')}
                action={{ label: t('app.retry'), onPress: refused.retry }}
              />
              <Button variant="plain" label={t('availability.discard')} onPress={refused.discard} />
            </>
          )}
        </>
      }
      action={
        <>
          {status === 'saved' && <Badge tone="good" label={t('app.saved')} />}
          {status === 'saving' && <Badge label={t('availability.saving')} />}
        </>
      }
      holdStill={painting}
      footer={
        first && (
          <Button label={t('availability.toFind')} onPress={() => router.dismissTo('/find')} />
        )
      }
    >
      <Loaded query={query}>
        {({ exceptions }) => (
          <>
            <Row wrap gap="xs">
              <Chip label={t('availability.mornings')} onPress={() => add(MORNINGS)} />
              <Chip label={t('availability.evenings')} onPress={() => add(EVENINGS)} />
              <Chip label={t('availability.weekend')} onPress={() => add(WEEKEND)} />
              <Chip icon={List} label={t('availability.enter')} onPress={() => setEntering(true)} />
              {sources.map((other) => (
                <Chip
                  key={other}
                  icon={Copy}
                  label={t('availability.copy', { sport: t(`sport.${other}`) })}
                  onPress={() => change(weekFor(other))}
                />
              ))}
            </Row>
            <Card gap="xs">
              <Row>
                {/* In the hint's place, since a banner would move the grid under the finger. */}
                <Column grow align="flex-start">
                  {status === 'waiting' ? (
                    <Badge tone="caution" label={t('offline.queued')} />
                  ) : (
                    <Text variant="caption">{t('availability.hint')}</Text>
                  )}
                </Column>
                <IconButton
                  icon={Undo}
                  label={t('availability.undo')}
                  disabled={!undo}
                  onPress={undo}
                />
              </Row>
              <WeekGrid week={week} shade={shade} onChange={change} onPainting={setPainting} />
            </Card>
            <Exceptions exceptions={exceptions} />
          </>
        )}
      </Loaded>
      {entering && <TimesSheet week={week} onChange={change} onClose={() => setEntering(false)} />}
    </Screen>
  );
}
