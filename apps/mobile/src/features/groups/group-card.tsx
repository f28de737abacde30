import type { GroupSummary } from '@clubmatch/contract/groups';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { ShowMore } from '@/ui/show-more';
import { Text } from '@/ui/text';
import { useSeekingGroups } from './queries';
import { useGroupLine } from './words';

export function GroupCard({ group }: { group: GroupSummary }) {
  const { t } = useTranslation();
  const line = useGroupLine();
  const { id, name, mine, state, regulars } = group;
  return (
    <Card onPress={() => router.push(`/group/${id}`)}>
      <ListRow
        prominent
        title={name}
        subtitle={line(group)}
        trailing={<Icon glyph={ChevronRight} />}
      />
      <Row wrap>
        {mine && mine.state !== 'joined' && (
          <Badge tone="accent" label={t(`groups.own.${mine.state}`)} />
        )}
        {mine?.role === 'reserve' && <Badge label={t('groups.role.reserve')} />}
        {state !== 'running' && <Badge label={t(`groups.state.${state}`)} />}
        <Text variant="caption">{t('groups.regularCount', { count: regulars })}</Text>
      </Row>
    </Card>
  );
}

/** For Find: groups at the member's level and usual times that look for a regular. */
export function SeekingGroups({ sport, format }: { sport: Sport; format: Format }) {
  const { t } = useTranslation();
  const query = useSeekingGroups(sport, format);
  const { items = [] } = query;
  if (items.length === 0) return null;
  return (
    <Section title={t('groups.seeking')}>
      {items.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <ShowMore query={query} />
    </Section>
  );
}
