import type { Courts, EveningAction, EveningPage } from '@clubmatch/contract/evenings';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Monitor from 'lucide-react-native/icons/monitor';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { serverUrl } from '@/client/server-address';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import type { Glyph } from '@/ui/icon';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { copy } from '../clubs/copy';
import { MoveDateSheet } from '../series/move-date-sheet';
import { CourtsField } from './courts-field';
import { useClose, useMove, useSetCourts, useSetSkipped, useSetState } from './queries';

/** What an organiser can do with this date and with its series. */
export function Organising({ evening }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const [close, move, setSkipped, setState] = [
    useClose(),
    useMove(),
    useSetSkipped(),
    useSetState(),
  ];
  const [sheet, setSheet] = useState<'move' | 'courts'>();
  const { id, seriesId, seriesState, screenPath, plan, rounds, style } = evening;
  const may = (action: EveningAction) => evening.actions.includes(action);
  const repeats = Boolean(plan?.everyWeeks) || seriesState === 'paused';

  async function finish() {
    const count = rounds.flatMap(({ pairings }) => pairings).filter(({ score }) => !score).length;
    const unscored = count > 0 && style !== 'toss' ? t('evenings.closeUnscored', { count }) : '';
    const message = `${t('evenings.closeHint')} ${unscored}`.trim();
    const words = { title: t('evenings.closeTitle'), message, confirmLabel: t('evenings.close') };
    if (await confirm(words)) await close.attempt({ id });
  }
  const confirmEnding = (title: string, confirmLabel: string, message?: string) =>
    confirm({ title, message, confirmLabel, cancelLabel: t('matches.keep'), danger: true });
  async function skip() {
    if (await confirmEnding(t('evenings.skipTitle'), t('evenings.skip')))
      await setSkipped.attempt({ id, skipped: true });
  }
  async function stop(state: 'paused' | 'ended') {
    const [title, label] = [t(`evenings.series.${state}Title`), t(`evenings.series.${state}`)];
    if (await confirmEnding(title, label, t('evenings.series.hint')))
      await setState.attempt({ id: seriesId, state });
  }
  const resume = () =>
    setState.attempt({ id: seriesId, state: 'running' }, () => router.replace('/evenings'));

  const row = (
    icon: Glyph,
    title: string,
    onPress: () => unknown,
    more?: Partial<ListRowProps>,
  ) => <ListRow key={title} disabled={close.blocked} {...{ icon, title, onPress, ...more }} />;
  const rows = [
    screenPath &&
      row(Monitor, t('evenings.screen'), () => Linking.openURL(serverUrl(screenPath)), {
        subtitle: t('evenings.screenHint'),
      }),
    screenPath && row(Copy, t('evenings.copyScreenLink'), () => copy(serverUrl(screenPath))),
    may('addPlayer') && row(LandPlot, t('evenings.changeCourts'), () => setSheet('courts')),
    may('close') && row(Flag, t('evenings.close'), finish),
    may('move') && row(CalendarClock, t('series.move'), () => setSheet('move')),
    may('skip') && row(CalendarX, t('evenings.skip'), skip, { danger: true }),
    may('restore') &&
      row(CalendarCheck, t('evenings.restore'), () => setSkipped.attempt({ id, skipped: false })),
    plan && row(Pencil, t('evenings.changePlan'), () => router.push(`/evening/edit?id=${id}`)),
    seriesState === 'paused' && row(Play, t('evenings.series.running'), resume),
    repeats &&
      seriesState === 'running' &&
      row(Pause, t('evenings.series.paused'), () => stop('paused')),
    repeats && row(Square, t('evenings.series.ended'), () => stop('ended'), { danger: true }),
  ].filter(Boolean);
  if (rows.length === 0) return null;

  const onClose = () => setSheet(undefined);
  return (
    <Section title={t('evenings.organising')}>
      <RowGroup>{rows}</RowGroup>
      {sheet === 'courts' && <CourtsSheet evening={evening} onClose={onClose} />}
      {sheet === 'move' && (
        <MoveDateSheet
          start={evening.start}
          action={move}
          onMove={(to) => move.run({ id, ...to })}
          onClose={onClose}
        />
      )}
    </Section>
  );
}

function CourtsSheet({ evening, onClose }: { evening: EveningPage; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useSetCourts();
  const { id, sport, courtIds, courts } = evening;
  const [chosen, choose] = useState<Courts>({ courtIds, courts });
  return (
    <Sheet
      title={t('evenings.courts')}
      onClose={onClose}
      footer={
        <>
          <OfflineNote action={save} />
          <Button
            label={t('app.save')}
            busy={save.busy}
            disabled={save.blocked}
            onPress={() => save.attempt({ id, ...chosen }, onClose)}
          />
        </>
      }
    >
      <CourtsField sport={sport} value={chosen} onChange={choose} />
    </Sheet>
  );
}
