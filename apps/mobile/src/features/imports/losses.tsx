import type { Losses } from '@clubmatch/contract/member-imports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { ListRow } from '@/ui/list-row';
import { ShortList } from './short-list';

export function PlanList({ title, plans }: { title: string; plans: Losses['plansEnding'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ShortList
      title={title}
      list={plans}
      row={({ kind, sport, start, players }, key) => (
        <ListRow
          key={key}
          title={format.list(players)}
          subtitle={[t(`imports.plan.${kind}`), t(`sport.${sport}`), start && format.moment(start)]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
    />
  );
}

/** Who is about to be shut out, and which plans end with that. */
export function LossLists({ shutOut, plansEnding }: Losses) {
  const { t } = useTranslation();
  return (
    <>
      <ShortList
        title={t('imports.losses.who')}
        list={shutOut}
        row={({ number, name, becomes, registered }) => (
          <ListRow
            key={number}
            title={name}
            subtitle={t(`imports.losses.${registered ? becomes : 'unregistered'}`)}
          />
        )}
      />
      <PlanList title={t('imports.losses.plans')} plans={plansEnding} />
    </>
  );
}
