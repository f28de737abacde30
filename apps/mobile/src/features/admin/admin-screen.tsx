import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded, Skeleton } from '@/ui/states';
import { useEntries } from '../members/queries';
import { useOpenBadges } from './admin-row';
import { Checklist } from './checklist';
import { useProgress } from './queries';

const groups = [
  {
    name: 'people',
    pages: [
      ['members', Users],
      ['invite', QrCode],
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
  const badges = useOpenBadges();
  const waiting = useEntries({ filter: 'without_consent' }).items ?? [];
  const hints: Record<string, string | undefined> = query.data
    ? {
        members: t('admin.registered', query.data),
        courts: t('admin.courts', { count: query.data.courts }),
      }
    : {};

  return (
    <Screen title={t('admin.title')} overline={club.name} back="/profile" onRefresh={query.refresh}>
      <Loaded query={query} skeleton={<Skeleton rows={1} />}>
        {(progress) => <Checklist progress={progress} />}
      </Loaded>
      {waiting.length > 0 && (
        <Banner
          message={t('admin.juniorsWaiting', { count: waiting.length })}
          action={{
            label: t('members.list.show'),
            onPress: () => router.push('/admin/members?filter=without_consent'),
          }}
        />
      )}
      {groups.map(({ name, pages }) => (
        <Section key={name} title={t(`admin.groups.${name}`)}>
          <RowGroup>
            {pages.map(([page, icon]) => (
              <ListRow
                key={page}
                icon={icon}
                title={t(`admin.pages.${page}`)}
                subtitle={hints[page]}
                trailing={badges[page]}
                onPress={() => router.push(`/admin/${page}`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
