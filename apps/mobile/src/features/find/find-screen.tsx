import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { formatsOf } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useMe } from '@/client/session';
import { Chip, ChipChoice } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Board } from '../partners/board';
import { StandingNote } from '../safety/standing-note';
import { Candidates } from './candidates';
import { Fours } from './fours';

const ways = ['singles', 'four', 'duos', 'board'] as const;

export function FindScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const picker = useSport();
  const sport = picker.value;
  const [days, setDays] = useState(7);
  const [chosen, choose] = useState<(typeof ways)[number]>('singles');
  const offered = ways.filter((each) => each !== 'singles' || formatsOf(sport).includes('singles'));
  const way = offered.includes(chosen) ? chosen : 'four';
  const periods = [1, 3, 7, MAX_DAYS_AHEAD].map((count) => ({ value: count, label: t('find.days', { count }) }));

  const tools = (
    <Row wrap justify="space-between" gap="none">
      <Select chip label={t('find.period')} options={periods} value={days} onChange={setDays} />
      <Chip
        icon={Plus}
        label={t('games.open')}
        onPress={() => router.push(`/game/new?sport=${sport}&format=${way === 'singles' ? way : 'doubles'}`)}
      />
    </Row>
  );
  const search = { sport, days, tools };

  return (
    <Screen
      tab
      scroll={false}
      overline={club.name}
      title={t('find.title')}
      action={<Chip icon={Clock} label={t('find.myTimes')} onPress={() => router.push('/availability')} />}
      header={
        <>
          <StandingNote />
          <SportPicker {...picker} />
          <ChipChoice
            label={t('find.way')}
            options={offered.map((value) => ({ value, label: t(`find.ways.${value}`) }))}
            value={way}
            onChange={choose}
          />
        </>
      }
    >
      {match(way)
        .with('singles', () => <Candidates key="singles" format="singles" {...search} />)
        .with('duos', () => <Candidates key="duos" format="doubles" {...search} />)
        .with('four', () => <Fours {...search} />)
        .with('board', () => <Board sport={sport} />)
        .exhaustive()}
    </Screen>
  );
}
