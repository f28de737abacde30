import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { formatsOf } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { CandidateCard } from './candidate-card';
import { useSingles } from './queries';

export function FindScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const sport = useSport();
  const [days, setDays] = useState(7);
  const query = useSingles(sport.value, days);
  const periods = [1, 3, 7, MAX_DAYS_AHEAD].map((count) => ({
    value: count,
    label: t('find.days', { count }),
  }));
  const myTimes = { label: t('find.myTimes'), onPress: () => router.push('/availability') };
  const total = query.data?.total;

  return (
    <Screen
      tab
      scroll={false}
      overline={club.name}
      title={t('find.title')}
      action={<Chip icon={Clock} {...myTimes} />}
      header={
        <>
          <SportPicker {...sport} />
          <Row>
            <Text variant="tag" color="muted" grow>
              {total ? t('find.total', { count: total }) : ''}
            </Text>
            <Select
              chip
              label={t('find.period')}
              options={periods}
              value={days}
              onChange={setDays}
            />
          </Row>
        </>
      }
    >
      <List
        query={query}
        items={query.items}
        keyOf={({ member }) => member.id}
        renderItem={(candidate) => (
          <CandidateCard
            candidate={candidate}
            onPress={() =>
              router.push(`/challenge/new?sport=${sport.value}&opponent=${candidate.member.id}`)
            }
          />
        )}
        empty={
          formatsOf(sport.value).includes('singles') ? (
            <EmptyState icon={Clock} title={t('find.empty')} action={myTimes} />
          ) : (
            <EmptyState icon={Users} title={t('find.doublesOnly')} />
          )
        }
      />
    </Screen>
  );
}
