import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Match } from '@clubmatch/contract/matches';
import { Button, IconButton } from '@/ui/button';
import { useIsNarrow } from '@/ui/theme';
import { useMay } from '../plans/use-may';
import { UnlessQueued } from './unsent';
import { asPlayed } from './viewpoint';

export function AddResultButton() {
  const { t } = useTranslation();
  const props = {
    icon: Plus,
    label: t('results.add.title'),
    onPress: () => router.push('/result/new'),
  };
  return useIsNarrow() ? <IconButton {...props} /> : <Button variant="plain" {...props} />;
}

/** For a match without a score. One that was called off may have been played all the same. */
export function ReportScoreButton({ match }: { match: Match }) {
  const { t } = useTranslation();
  const may = useMay(match);
  const calledOff = match.status === 'not_played' || match.status === 'cancelled';
  if (!calledOff && match.status !== 'scheduled') return null;
  return (
    <UnlessQueued match={asPlayed(match)}>
      {may('report') && (
        <Button
          variant={calledOff ? 'plain' : 'primary'}
          label={t(calledOff ? 'results.playedAfterAll' : 'results.report')}
          onPress={() => router.push(`/match/${match.id}/report`)}
        />
      )}
    </UnlessQueued>
  );
}
