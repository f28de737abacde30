import { MAX_MOMENTS, bestStart } from '@clubmatch/domain/challenges';
import type { Sport } from '@clubmatch/domain/sports';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { Column, Row, useShare } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { CourtBadge, UnknownCourts } from '../courts/court-badge';
import { useStartAt } from '../plans/queries';
import { StartSheet } from '../plans/start-fields';
import type { usePicks } from './picks';

type Props = { sport: Sport; picks: ReturnType<typeof usePicks> };

/** A row for each shared window, and for each other time that the member added. */
export function MomentChoice({ sport, picks }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShare();
  const [adding, setAdding] = useState(false);
  const { windows, minutes, starts, setStarts } = picks;
  const without = (start: string) => starts.filter((other) => other !== start);
  const ifRoom = (add: () => void) =>
    starts.length < MAX_MOMENTS ? add() : toast(t('challenges.limit', { limit: MAX_MOMENTS }));
  const pickedIn = windows.map((window) => window.find(({ start }) => starts.includes(start)));
  const shownIn = windows.map((window, index) => pickedIn[index] ?? bestStart(window));
  const added = starts.filter((start) => !pickedIn.some((picked) => picked?.start === start));
  const title = picks.byHand ? 'moments' : windows.length === 0 ? 'noMoments' : 'picked';

  return (
    <Section
      title={t(`challenges.${title}`)}
      aside={t('challenges.count', { count: starts.length, limit: MAX_MOMENTS })}
    >
      <UnknownCourts times={shownIn.flatMap((shown) => shown ?? [])} />
      <RowGroup>
        {windows.map((window, index) => {
          const picked = pickedIn[index];
          const shown = shownIn[index];
          if (!shown) return null;
          const { start } = shown;
          const courtsAt = new Map(window.map((each) => [each.start, each.freeCourts]));
          return (
            <Row wrap key={window[0]?.start}>
              <Column style={share}>
                <Checkbox
                  label={format.day(start)}
                  hint={format.range(start, minutes)}
                  value={Boolean(picked)}
                  onChange={() =>
                    picked ? setStarts(without(start)) : ifRoom(() => setStarts([...starts, start]))
                  }
                  trailing={<CourtBadge inList free={shown.freeCourts} />}
                />
              </Column>
              {picked && window.length > 1 && (
                <Select
                  chip
                  label={t('challenges.start')}
                  options={window.map((each) => ({
                    value: each.start,
                    label: format.time(each.start),
                  }))}
                  aside={(other) => <CourtBadge inList free={courtsAt.get(other) ?? null} />}
                  value={start}
                  onChange={(other) => setStarts([...without(start), other])}
                />
              )}
            </Row>
          );
        })}
        {added.map((start) => (
          <AddedMoment key={start} sport={sport} picks={picks} start={start} />
        ))}
        <ListRow
          icon={Plus}
          title={t('challenges.otherTime')}
          trailing={null}
          onPress={() => ifRoom(() => setAdding(true))}
        />
      </RowGroup>
      {adding && (
        <StartSheet
          title={t('challenges.otherTime')}
          confirmLabel={t('challenges.add')}
          sport={sport}
          minutes={minutes}
          onClose={() => setAdding(false)}
          onPick={(start) => {
            setStarts([...starts, start]);
            setAdding(false);
          }}
        />
      )}
    </Section>
  );
}

/** A moment outside the shared windows. One that cannot be played keeps the challenge from being sent. */
function AddedMoment({ sport, picks, start }: Props & { start: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { minutes, starts, setStarts, setUnfit } = picks;
  const known = useStartAt(start, { sport, minutes });
  const isUnfit = known === null;
  useEffect(() => {
    if (!isUnfit) return;
    setUnfit((others) => [...others, start]);
    return () => setUnfit((all) => all.filter((other) => other !== start));
  }, [isUnfit, start, setUnfit]);
  const range = format.range(start, minutes);
  return (
    <Column gap="none">
      <Checkbox
        label={format.day(start)}
        hint={range}
        value
        onChange={() => setStarts(starts.filter((other) => other !== start))}
        trailing={known && <CourtBadge free={known.freeCourts} />}
      />
      {isUnfit && <Banner message={t('plans.timeUnfit', { time: range })} />}
    </Column>
  );
}
