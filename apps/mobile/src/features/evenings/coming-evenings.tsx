import type { Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { EveningRow } from './evening-card';
import { useEvenings } from './queries';

const SHOWN = 2;

/** The next few that suit the member, for Find and the Feed. */
export function ComingEvenings({ sport }: { sport?: Sport }) {
  const { t } = useTranslation();
  const { items = [] } = useEvenings(sport).data ?? {};
  const shown = items.filter(({ barred }) => !barred || barred === 'noGender').slice(0, SHOWN);
  if (items.length === 0) return null;
  return (
    <Section title={t('evenings.listTitle')}>
      <RowGroup>
        {shown.map((evening) => (
          <EveningRow key={evening.id} evening={evening} />
        ))}
        {items.length > shown.length && (
          <ListRow title={t('evenings.all')} onPress={() => router.push('/evenings')} />
        )}
      </RowGroup>
    </Section>
  );
}
