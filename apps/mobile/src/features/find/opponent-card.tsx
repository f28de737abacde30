import type { Candidate } from '@clubmatch/contract/find';
import { useFormat } from '@/i18n/format';
import { openCompose } from '../challenges/open-compose';
import { usePendingWith } from '../challenges/queries';
import { datesOf } from '../plans/periods';
import { CandidateCard } from './candidate-card';
import type { Search } from './search';

/** A clubmate or a duo. A tap starts a challenge within the period that was searched. */
export function OpponentCard({ search, candidate }: { search: Search; candidate: Candidate }) {
  const { sport, format, period } = search;
  const today = useFormat().today();
  const pendingWith = usePendingWith(sport);
  return (
    <CandidateCard
      candidate={candidate}
      challenged={Boolean(pendingWith(candidate.id))}
      onPress={() =>
        openCompose({ sport, format, opponent: candidate.id, ...datesOf(period, today) })
      }
    />
  );
}
