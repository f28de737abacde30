import type { Suggestion } from '@clubmatch/contract/find';
import type { Sport } from '@clubmatch/domain/sports';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { EmptyState } from '@/ui/states';
import { useAddBlock } from './queries';

type Props = { sport: Sport; title: string; suggestion: Suggestion | null | undefined };

export function NobodyFound({ sport, title, suggestion }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useAddBlock();
  return (
    <>
      <EmptyState
        icon={Clock}
        title={title}
        action={{ label: t('find.myTimes'), onPress: () => router.push('/availability') }}
      />
      {suggestion && (
        <Card>
          <ListRow
            prominent
            title={`${format.weekday(suggestion.weekday)} ${suggestion.from}–${suggestion.to}`}
            subtitle={t('find.wouldOpen', { count: suggestion.games })}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t('find.addBlock')}
            busy={add.busy}
            disabled={add.blocked}
            onPress={() =>
              add.attempt({ id: randomUUID(), sport, added: [suggestion], removed: [] })
            }
          />
        </Card>
      )}
    </>
  );
}
