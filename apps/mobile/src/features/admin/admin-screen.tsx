import { ATTENTION_SCREENS } from '@clubmatch/domain/attention';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { useMe } from '@/client/session';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded, Skeleton } from '@/ui/states';
import { NoMailNote } from '../notifications/mail-card';
import { NeedsAttention, useAttentionBadge } from './attention';
import { Checklist } from './checklist';
import { useProgress } from './queries';

const groups = [
  {
    name: 'people',
    pages: [
      ['members', Users],
      ['invite', QrCode],
      ['mailing', Mail],
      ['reports', Flag],
      ['disputes', Scale],
    ],
  },
  {
    name: 'courts',
    pages: [
      ['courts', LandPlot],
      ['bookings', CalendarDays],
      ['feed', RefreshCw],
    ],
  },
  {
    name: 'club',
    pages: [
      ['evenings', Shuffle],
      ['announcements', Megaphone],
      ['overview', ChartColumn],
      ['settings', Settings],
      ['log', ScrollText],
    ],
  },
] as const;

export function AdminScreen() {
  const { t } = useTranslation();
  const { club } = useMe();
  const query = useProgress();
  const badge = useAttentionBadge();
  const hints: Record<string, string | undefined> = query.data
    ? {
        members: t('admin.registered', query.data),
        courts: t('admin.courts', { count: query.data.courts }),
      }
    : {};

  return (
    <Screen title={t('admin.title')} overline={club.name} back="/profile" onRefresh={reloadShown}>
      <NeedsAttention />
      <Loaded query={query} skeleton={<Skeleton rows={1} />}>
        {(progress) => <Checklist progress={progress} />}
      </Loaded>
      {groups.map(({ name, pages }) => (
        <Section key={name} title={t(`admin.groups.${name}`)}>
          <RowGroup>
            {pages.map(([page, icon]) => (
              <ListRow
                key={page}
                icon={icon}
                title={t(`admin.pages.${page}`)}
                subtitle={hints[page]}
                trailing={badge(
                  (kind) => ATTENTION_SCREENS[kind]?.split('?')[0] === `/admin/${page}`,
                )}
                onPress={() => router.push(`/admin/${page}`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <NoMailNote />
    </Screen>
  );
}
