import type { Person } from '@clubmatch/contract/fields';
import type { Category } from '@clubmatch/domain/genders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { PartnerChoice } from '../duos/partner-choice';
import { CategoryChoice } from '../games/category-choice';
import { FourCard } from './four-card';
import { NobodyFound } from './nobody-found';
import type { useFours } from './queries';
import type { Search } from './search';

type Props = {
  search: Search;
  query: ReturnType<typeof useFours>;
  partner: Person | undefined;
  onPartner: (partner?: Person) => void;
  category: Category | undefined;
  onCategory: (category?: Category) => void;
};

/** The best proposed four. Those on other days wait behind a button. */
export function Fours({ search, query, partner, onPartner, category, onCategory }: Props) {
  const { t } = useTranslation();
  const { sport } = search;
  const [all, showAll] = useState(false);
  return (
    <Section title={t('find.fours')}>
      <Row wrap style={{ rowGap: 0, marginVertical: -space.sm }}>
        <PartnerChoice sport={sport} value={partner} onChange={onPartner} />
        <CategoryChoice chip value={category} onChange={onCategory} />
      </Row>
      <Loaded query={query}>
        {({ items, ...found }) => (
          <>
            {(all ? items : items.slice(0, 1)).map((four) => (
              <FourCard
                key={[
                  category,
                  partner?.id,
                  four.start,
                  ...four.teams.flat().map(({ id }) => id),
                ].join()}
                proposed={four}
                wish={{ sport, partnerId: partner?.id, category }}
              />
            ))}
            {!all && items.length > 1 && (
              <Button
                variant="plain"
                label={t('find.moreFours', { count: items.length - 1 })}
                onPress={() => showAll(true)}
              />
            )}
            <NobodyFound search={search} wanted="fours" found={found} partner={partner} />
          </>
        )}
      </Loaded>
    </Section>
  );
}
