import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Chip, ChipChoice } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SportPicker, useFormatChoice, useSport } from '@/ui/sport-picker';
import { useIsNarrow } from '@/ui/theme';
import { SearchButton } from '../clubmates/search-button';
import { type PeriodChoice, periodOf } from '../plans/periods';
import { VisibilityNote } from '../safety/visibility-note';
import { Doubles } from './doubles';
import { PeriodChip } from './period-chip';
import type { Search } from './search';
import { Singles } from './singles';

export function FindScreen() {
  const { t } = useTranslation();
  const today = useFormat().today();
  const { club } = useMe();
  const sports = useSport();
  const formats = useFormatChoice(sports.value);
  const [when, setWhen] = useState<PeriodChoice>('week');
  const [sport, format] = [sports.value, formats.value];

  const search: Search = {
    sport,
    format,
    period: periodOf(when, today),
    lookFurther: when === 'fortnight' ? undefined : () => setWhen('fortnight'),
  };

  return (
    <Screen
      tab
      scroll={format === 'doubles'}
      onRefresh={reloadShown}
      overline={club.name}
      title={t('find.title')}
      action={
        <>
          <SearchButton />
          <NewGameButton search={search} />
        </>
      }
      header={
        <Column gap="none">
          <VisibilityNote />
          <SportPicker {...sports} />
          <Row wrap justify="space-between" gap="none">
            {formats.options.length > 1 && (
              <ChipChoice
                {...formats}
                label={t('find.way')}
                options={formats.options.map((value) => ({
                  value,
                  label: t(`find.ways.${value}`),
                }))}
              />
            )}
            <Row gap="none">
              <PeriodChip value={when} onChange={setWhen} />
              <IconButton
                icon={Clock}
                label={t('find.myTimes')}
                onPress={() => router.push('/availability')}
              />
            </Row>
          </Row>
        </Column>
      }
    >
      {format === 'singles' ? (
        <Singles key={sport} search={search} />
      ) : (
        <Doubles key={sport} search={search} />
      )}
    </Screen>
  );
}

function NewGameButton({ search: { sport, format } }: { search: Search }) {
  const { t } = useTranslation();
  const props = {
    icon: Plus,
    label: t('games.open'),
    onPress: () => router.push(`/game/new?sport=${sport}&format=${format}`),
  };
  return useIsNarrow() ? <IconButton variant="secondary" {...props} /> : <Chip {...props} />;
}
