import { ATTENTION_SCREENS, type AttentionKind } from '@clubmatch/domain/attention';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useAttention } from './queries';

/** Makes the badge for a row that leads to one kind, or to all. Nothing where none is open. */
export function useAttentionBadge() {
  const { t } = useTranslation();
  const items = useAttention().data?.items ?? [];
  return function badgeFor(leadsTo: (kind: AttentionKind) => boolean = () => true) {
    const count = items.reduce((sum, item) => sum + (leadsTo(item.kind) ? item.count : 0), 0);
    return count ? <Badge tone="caution" label={t('admin.waiting', { count })} /> : undefined;
  };
}

export function NeedsAttention() {
  const { t } = useTranslation();
  const items = useAttention().data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Section title={t('admin.attention.title')}>
      <RowGroup>
        {items.map(({ kind, count }) => {
          const screen = ATTENTION_SCREENS[kind];
          return (
            <ListRow
              key={kind}
              leading={<Icon glyph={TriangleAlert} color="caution" />}
              title={t(`admin.attention.${kind}.what`, { count })}
              subtitle={t(`admin.attention.${kind}.hint`)}
              onPress={screen && (() => router.push(screen))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
