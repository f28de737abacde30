import type { Candidate } from '@clubmatch/contract/find';
import { isNew } from '@clubmatch/domain/ratings';
import { tierOf } from '@clubmatch/domain/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Faces } from '@/ui/faces';
import { Text } from '@/ui/text';
import { CourtBadge } from '../courts/court-badge';

function LevelBadge({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (difference === 0) return <Badge tone="accent" label={t('find.sameLevel')} />;
  return <Badge label={t('find.level', { difference: format.signed(difference, 1) })} />;
}

export function CandidateCard({
  candidate,
  onPress,
  children,
}: {
  candidate: Candidate;
  onPress?: () => void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { players, rating, matchesPlayed, windows, moreWindows } = candidate;
  const standing = [
    t(`tier.${tierOf(rating)}`),
    format.number(rating),
    isNew(matchesPlayed) && t('find.new'),
  ];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Faces players={players} size={players.length > 1 ? 32 : 44} />
        <Column gap="none" grow>
          <Text variant="heading">{format.list(players.map(format.name))}</Text>
          <Text variant="caption">{standing.filter(Boolean).join(' · ')}</Text>
        </Column>
        <LevelBadge difference={candidate.levelDifference} />
      </Row>
      {windows.map(({ start, end, freeCourts }) => (
        <Row key={start} wrap justify="space-between">
          <Row>
            <Text variant="label">{format.day(start)}</Text>
            <Text>{format.range(start, end)}</Text>
          </Row>
          <CourtBadge free={freeCourts} />
        </Row>
      ))}
      {moreWindows > 0 && <Text variant="caption">{t('find.more', { count: moreWindows })}</Text>}
      {children}
    </Card>
  );
}
