import { type Block, blocksOf, weekOf } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { router, useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Exceptions } from './exceptions';
import { useAvailability } from './queries';
import { TimesSheet } from './times-sheet';
import { useWeekDrafts } from './week-drafts';
import { WeekGrid } from './week-grid';

const EVENINGS = [0, 1, 2, 3, 4].map((weekday) => ({ weekday, from: '19:00', to: '22:00' }));
const WEEKEND = [5, 6].map((weekday) => ({ weekday, from: '09:00', to: '17:00' }));

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams();
  const query = useAvailability();
  const sport = useSport();
  const { drafts, status, change, retry } = useWeekDrafts();
  const [entering, setEntering] = useState(false);
  useLeaveGuard(status === 'failed');

  const weekFor = (wanted: Sport) =>
    drafts[wanted] ??
    weekOf(query.data?.weeks.find((saved) => saved.sport === wanted)?.blocks ?? []);
  const week = weekFor(sport.value);
  const setWeek = (changed: number[]) => change(sport.value, changed);
  const add = (blocks: Block[]) => setWeek(weekOf([...blocksOf(week), ...blocks]));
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
          {status === 'failed' && (
            <Banner
              tone="danger"
              message={t('availability.notSaved')}
              action={{ label: t('app.retry'), onPress: retry }}
            />
          )}
        </>
      }
      action={
        status === 'saved' ? (
          <Badge tone="good" label={t('app.saved')} />
        ) : (
          status === 'saving' && <Badge label={t('availability.saving')} />
        )
      }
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
              <Chip label={t('availability.evenings')} onPress={() => add(EVENINGS)} />
              <Chip label={t('availability.weekend')} onPress={() => add(WEEKEND)} />
              <Chip icon={List} label={t('availability.enter')} onPress={() => setEntering(true)} />
            </Row>
            <Card>
              <WeekGrid week={week} onChange={setWeek} />
              <Text variant="caption">{t('availability.hint')}</Text>
              {sources.map((other) => (
                <Chip
                  key={other}
                  label={t('availability.copy', { sport: t(`sport.${other}`) })}
                  onPress={() => setWeek(weekFor(other))}
                />
              ))}
            </Card>
            <Exceptions exceptions={exceptions} />
          </>
        )}
      </Loaded>
      {entering && <TimesSheet week={week} onChange={setWeek} onClose={() => setEntering(false)} />}
    </Screen>
  );
}
