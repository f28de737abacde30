import type { Window } from '@clubmatch/contract/find';
import type { Match } from '@clubmatch/contract/matches';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useNow } from '@/client/club-clock';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Text } from '@/ui/text';

/** The badge's words, for a label that a screen reader speaks. */
export function describeFreeCourts(t: TFunction, free: number | null): string {
  if (free === null) return t('courts.unknown');
  return free === 0 ? t('courts.noneFree') : t('courts.free', { count: free });
}

type Props = {
  free: number | null;
  /** In a list, `UnknownCourts` says once that courts are unknown, and the badge says nothing. */
  inList?: boolean;
};

export function CourtBadge({ free, inList }: Props) {
  const { t } = useTranslation();
  if (inList && free === null) return null;
  const tone = free === null ? 'neutral' : free === 0 ? 'caution' : 'good';
  return <Badge label={describeFreeCourts(t, free)} tone={tone} />;
}

/** Stands above a list of times. */
export function UnknownCourts({ times }: { times: { freeCourts: number | null }[] }) {
  const { t } = useTranslation();
  const unknown = times.filter(({ freeCourts }) => freeCourts === null).length;
  if (unknown === 0) return null;
  return (
    <Text variant="caption">
      {t(unknown === times.length ? 'courts.unknown' : 'courts.partlyUnknown')}
    </Text>
  );
}

/** The free courts of a window or, if there is none for some of its hours, when there is one. */
export function WindowBadge({ window: { freeCourts, freeFrom, freeUntil } }: { window: Window }) {
  const { t } = useTranslation();
  const format = useFormat();
  const badge = (label: string) => <Badge label={label} tone="good" />;
  if (freeFrom && freeUntil)
    return badge(t('courts.freeBetween', { hours: format.range(freeFrom, freeUntil) }));
  if (freeFrom) return badge(t('courts.freeFrom', { time: format.time(freeFrom) }));
  if (freeUntil) return badge(t('courts.freeUntil', { time: format.time(freeUntil) }));
  return <CourtBadge inList free={freeCourts} />;
}

/** Only a match that is still to come needs a court. */
export function MatchCourtStatus({ match: { court, status, start } }: { match: Match }) {
  const { t } = useTranslation();
  const now = useNow();
  if (status !== 'scheduled' || Date.parse(start) <= now) return null;
  return match(court.state)
    .with('booked', () => <Badge label={t('courts.booked', { court: court.name })} tone="good" />)
    .with('none', () => <CourtBadge free={0} />)
    .with('held', 'unknown', () => <Badge label={t('courts.notReserved')} tone="caution" />)
    .exhaustive();
}
