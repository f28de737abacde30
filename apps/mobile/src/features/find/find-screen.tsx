import { formatsOf } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Chip, ChipChoice } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { useIsNarrow } from '@/ui/theme';
import { Board } from '../partners/board';
import { StandingNote } from '../safety/standing-note';
import { Candidates } from './candidates';
import { Fours } from './fours';
import { PeriodChip } from './period-chip';
import { type PeriodChoice, periodOf } from '../plans/periods';
import type { Search } from './search';

const ways = ['singles', 'four', 'duos', 'board'] as const;

export function FindScreen() {
  const { t } = useTranslation();
  const today = useFormat().today();
  const { club } = useMe();
  const picker = useSport();
  const sport = picker.value;
  const [when, setWhen] = useState<PeriodChoice>('week');
  const [chosen, choose] = useState<(typeof ways)[number]>('singles');
  const offered = ways.filter((each) => each !== 'singles' || formatsOf(sport).includes('singles'));
  const way = offered.includes(chosen) ? chosen : 'four';
  const format = way === 'singles' ? way : 'doubles';

  const search: Search = {
    sport,
    format,
    period: periodOf(when, today),
    lookFurther: when === 'fortnight' ? undefined : () => setWhen('fortnight'),
    tools: (
      <Row wrap justify="space-between" gap="none">
        <PeriodChip value={when} onChange={setWhen} />
        <Chip
          icon={Plus}
          label={t('games.open')}
          onPress={() => router.push(`/game/new?sport=${sport}&format=${format}`)}
        />
      </Row>
    ),
  };

  return (
    <Screen
      tab
      scroll={false}
      overline={club.name}
      title={t('find.title')}
      action={<MyTimes />}
      header={
        <>
          <StandingNote />
          <SportPicker {...picker} />
          <ChipChoice
            strip
            label={t('find.way')}
            options={offered.map((value) => ({ value, label: t(`find.ways.${value}`) }))}
            value={way}
            onChange={choose}
          />
        </>
      }
    >
      {match(way)
        .with('singles', 'duos', () => <Candidates key={sport + way} search={search} />)
        .with('four', () => <Fours key={sport} search={search} />)
        .with('board', () => <Board key={sport} sport={sport} />)
        .exhaustive()}
    </Screen>
  );
}

function MyTimes() {
  const { t } = useTranslation();
  const props = {
    icon: Clock,
    label: t('find.myTimes'),
    onPress: () => router.push('/availability'),
  };
  return useIsNarrow() ? <IconButton variant="secondary" {...props} /> : <Chip {...props} />;
}
