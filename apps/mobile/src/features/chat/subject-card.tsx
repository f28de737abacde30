import type { Conversation } from '@clubmatch/contract/chat';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { pageOpener } from '@/ui/faces';
import { ListRow } from '@/ui/list-row';
import { useSport } from '@/ui/sport-picker';
import { MatchCourtStatus } from '../courts/court-badge';
import { FaceCluster } from './face-cluster';
import { useMatchOf } from './queries';
import { useConversationWords } from './wording';

/** Who a thread is with and what it is about. It leads there. */
export function SubjectCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const words = useConversationWords();
  const { about, others } = conversation;
  const match = useMatchOf(about).data;
  const sport = useSport();
  function open() {
    if (!about.sport) return others[0] && pageOpener(others[0])?.();
    if (about.kind !== 'post') return router.navigate(`/${about.kind}/${about.id}`);
    sport.onChange(about.sport);
    router.navigate('/partners');
  }
  return (
    <Card onPress={open}>
      <ListRow
        prominent
        leading={<FaceCluster people={others} />}
        title={words.names(conversation)}
        subtitle={about.sport ? t(`sport.${about.sport}`) : undefined}
        trailing={match && <MatchCourtStatus match={match} />}
      />
    </Card>
  );
}
