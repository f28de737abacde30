import type { Candidate } from '@clubmatch/contract/find';
import { isNew } from '@clubmatch/domain/ratings';
import { tierOf } from '@clubmatch/domain/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { FaceLinks, Faces } from '@/ui/faces';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { WindowBadge } from '../courts/court-badge';

function LevelBadge({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (difference === 0) return <Badge tone="accent" label={t('find.sameLevel')} />;
  return <Badge label={t('find.level', { difference: format.signed(difference, 1) })} />;
}

type Props = {
  candidate: Candidate;
  challenged?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

export function CandidateCard({ candidate, challenged, onPress, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const narrow = useIsNarrow();
  const { players, rating, matchesPlayed, windows, moreWindows } = candidate;
  const namesFillTheLine = narrow || players.length > 1;
  const level = <LevelBadge difference={candidate.levelDifference} />;
  const standing = [
    t(`tier.${tierOf(rating)}`),
    format.number(rating),
    isNew(matchesPlayed) && t('find.new'),
  ];
  const notes = [
    challenged && t('find.challenged'),
    moreWindows > 0 && t('find.more', { count: moreWindows }),
  ].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {onPress ? <Faces players={players} size={44} /> : <FaceLinks players={players} />}
        <Column gap="none" grow>
          <Text variant="heading">{format.list(players.map(format.name))}</Text>
          <Row wrap justify="space-between" style={{ rowGap: 2 }}>
            <Text variant="caption">{standing.filter(Boolean).join(' · ')}</Text>
            {namesFillTheLine && level}
          </Row>
        </Column>
        {!namesFillTheLine && level}
      </Row>
      {windows.map((window) => (
        <Row key={window.start} wrap style={{ rowGap: 2 }}>
          <Text variant="label" style={!narrow && { minWidth: 84 }}>
            {format.day(window.start)}
          </Text>
          <Text style={{ flexGrow: 1 }}>{format.range(window.start, window.end)}</Text>
          <WindowBadge window={window} />
        </Row>
      ))}
      {notes.length > 0 && <Text variant="caption">{notes.join(' · ')}</Text>}
      {children}
    </Card>
  );
}
