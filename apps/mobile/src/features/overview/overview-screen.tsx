import type { Overview } from '@clubmatch/contract/overview';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { BusyHours } from './busy-hours';
import { useOverview } from './queries';
import { WeekBars } from './week-bars';

export function OverviewScreen() {
  const { t } = useTranslation();
  const query = useOverview();
  return (
    <Screen title={t('admin.pages.overview')} back="/admin" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ listed, registered, weeks, hours, ...counts }) => (
          <>
            <Trend
              of="registered"
              weeks={weeks}
              caption={t('overview.ofListed', {
                listed,
                percent: Math.round((100 * registered) / listed),
              })}
            />
            <Trend of="matches" weeks={weeks} caption={t('overview.thisWeek')} />
            <Section
              title={t('overview.play')}
              aside={t('overview.weeks', { weeks: weeks.length })}
            >
              <Card>
                {(['players', 'evenings', 'groups'] as const).map((what) => (
                  <Row key={what} align="baseline" wrap accessible>
                    <Text variant="title">{counts[what]}</Text>
                    <Text color="muted">{t(`overview.${what}`, { count: counts[what] })}</Text>
                  </Row>
                ))}
              </Card>
            </Section>
            <Section
              title={t('overview.hours')}
              aside={t('overview.weeks', { weeks: weeks.length })}
            >
              <Card>
                <BusyHours hours={hours} />
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

type TrendProps = Pick<Overview, 'weeks'> & { of: 'registered' | 'matches'; caption: string };

function Trend({ of, weeks, caption }: TrendProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(`overview.${of}`);
  return (
    <Section title={title}>
      <Card>
        <Row align="baseline" wrap>
          <Text variant="display">{format.number(weeks.at(-1)?.[of] ?? 0)}</Text>
          <Text color="muted">{caption}</Text>
        </Row>
        <WeekBars
          label={title}
          weeks={weeks.map((week) => ({ monday: week.monday, value: week[of] }))}
        />
      </Card>
    </Section>
  );
}
