import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { InviteButton } from '../duos/invite-button';
import { usePartner } from '../duos/queries';
import { CandidateCard } from './candidate-card';
import { NobodyFound } from './nobody-found';
import { OpponentCard } from './opponent-card';
import type { useSearch } from './queries';
import type { Search } from './search';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 10;

type Props = {
  search: Search;
  query: ReturnType<typeof useSearch>;
  /** The screen already says why nobody was found, and what to do about it. */
  explained: boolean;
};

/** Duos to challenge or, for a member without a duo, clubmates to form one with. */
export function Duos({ search, query, explained }: Props) {
  const { t } = useTranslation();
  const { sport, format } = search;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const partner = usePartner(sport, format);
  const { items = [], data } = query;
  if (!data) return explained ? null : <Loaded query={query}>{() => null}</Loaded>;
  const wanted = data.finds === 'partners' ? 'partners' : 'duos';

  if (data.total === 0 && wanted === 'partners') return null;

  function showMore() {
    setShown(shown + SHOWN_PER_TAP);
    if (shown + SHOWN_PER_TAP > items.length) query.loadMore();
  }

  return (
    <Section title={t(`find.${wanted}`)}>
      {wanted === 'partners' && <Text variant="caption">{t('find.noDuo')}</Text>}
      {items.slice(0, shown).map((candidate) =>
        wanted === 'duos' ? (
          <OpponentCard key={candidate.id} search={search} candidate={candidate} />
        ) : (
          <CandidateCard key={candidate.id} candidate={candidate}>
            {candidate.players.map((person) => (
              <InviteButton key={person.id} sport={sport} person={person} />
            ))}
          </CandidateCard>
        ),
      )}
      {shown < data.total && (
        <Button
          variant="plain"
          label={t('app.showMore')}
          busy={query.isLoadingMore}
          onPress={showMore}
        />
      )}
      {explained ? (
        data.total === 0 && <Text color="muted">{t('find.noDuosNow')}</Text>
      ) : (
        <NobodyFound search={search} wanted="duos" found={data} partner={partner} />
      )}
    </Section>
  );
}
