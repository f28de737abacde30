import type { Conversation } from '@clubmatch/contract/chat';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { MatchCourtStatus } from '../courts/court-badge';
import { Faces } from './faces';
import { useMatchOf } from './queries';
import { useConversationWords } from './wording';

const pathOf = ({ kind, id }: Conversation['about']) =>
  kind === 'post' ? '/partners' : `/${kind}/${id}`;

/** Who a thread is with and what it is about. It leads there. */
export function SubjectCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const words = useConversationWords();
  const { about, others } = conversation;
  const match = useMatchOf(about).data;
  return (
    <Card onPress={() => router.navigate(pathOf(about))}>
      <ListRow
        prominent
        leading={<Faces people={others} />}
        title={words.names(conversation)}
        subtitle={t(`sport.${about.sport}`)}
        trailing={
          match?.status === 'scheduled' && (
            <View style={{ maxWidth: '45%' }}>
              <MatchCourtStatus court={match.court} />
            </View>
          )
        }
      />
    </Card>
  );
}
