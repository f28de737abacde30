import { scoreLine, winnerOf } from '@clubmatch/domain/scores';
import { otherSide } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { ShowMore } from '@/ui/show-more';
import { useGroupResults } from './queries';

/** The winners stand first. */
export function GroupResults({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGroupResults(id);
  const { items = [] } = query;
  if (items.length === 0) return null;
  return (
    <Section title={t('groups.results')}>
      <RowGroup>
        {items.map(({ id: matchId, start, teams, score }) => {
          const winner = winnerOf(score);
          const first = winner ?? 'a';
          const nameOf = format.namesAmong([...teams.a, ...teams.b]);
          const [a, b] = [first, otherSide(first)].map((side) =>
            format.list(teams[side].map(nameOf)),
          );
          return (
            <ListRow
              key={matchId}
              title={t(winner ? 'groups.beat' : 'groups.against', { a, b, count: teams.a.length })}
              subtitle={[format.day(start), scoreLine(score, first)].filter(Boolean).join(' · ')}
            />
          );
        })}
      </RowGroup>
      <ShowMore query={query} />
    </Section>
  );
}
