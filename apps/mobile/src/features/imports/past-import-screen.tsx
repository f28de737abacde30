import type { ImportDetails, UndoOutcome } from '@clubmatch/contract/import-history';
import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { BookingList } from './booking-list';
import { EntryChanges } from './entry-rows';
import { useImportSummary } from './import-summary';
import { LossLists, PlanList } from './losses';
import { usePastImport, useUndoImport } from './queries';

/** What one import changed, and its Undo. */
export function PastImportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const summaryOf = useImportSummary();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePastImport(id);
  const action = useUndoImport();
  const [asking, setAsking] = useState(false);
  const [outcome, setOutcome] = useState<UndoOutcome>();

  const ask = async () => {
    await query.refresh();
    setAsking(true);
  };
  const undo = () =>
    action.attempt({ id }, (answer) => {
      setAsking(false);
      setOutcome(answer);
    });

  const footer = query.data?.canUndo && (
    <>
      <OfflineNote action={action} />
      <Button
        variant="secondary"
        icon={Undo2}
        label={t('imports.undo.start')}
        disabled={action.blocked}
        onPress={ask}
      />
    </>
  );

  return (
    <Screen
      title={t(`imports.past.${query.data?.kind ?? 'title'}`)}
      back="/admin/log"
      footer={footer}
      onRefresh={query.refresh}
    >
      <Loaded query={query}>
        {(past) => (
          <>
            {past.undone && <Banner tone="good" message={t('imports.undo.done')} />}
            {!past.undone && !past.canUndo && (
              <Banner tone="neutral" message={t('refusals.import_not_undoable')} />
            )}
            {outcome && <PlanList title={t('imports.undo.notBack')} plans={outcome.plansLost} />}
            <Card>
              <ListRow
                prominent
                title={summaryOf(past)}
                subtitle={[
                  capitalize(format.dayAndTime(past.at)),
                  past.admin ? format.name(past.admin) : t('admin.log.operator'),
                ].join(' · ')}
              />
            </Card>
            <EntryChanges {...past} />
            {(['added', 'removed'] as const).map(
              (list) =>
                past.bookings && (
                  <BookingList
                    key={list}
                    title={t(`imports.past.${list}`)}
                    changes={past.bookings}
                    list={list}
                  />
                ),
            )}
            <Sheet
              open={asking && past.canUndo}
              title={t('imports.undo.question')}
              onClose={() => setAsking(false)}
              footer={
                <Button
                  variant="danger"
                  label={t('imports.undo.confirm')}
                  busy={action.busy}
                  disabled={action.blocked}
                  onPress={undo}
                />
              }
            >
              {past.memberUndo ? (
                <MemberUndo {...past.memberUndo} reactivates={past.summary.removed > 0} />
              ) : (
                <Text>{t('imports.undo.bookings')}</Text>
              )}
            </Sheet>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MemberUndo(undo: NonNullable<ImportDetails['memberUndo']> & { reactivates: boolean }) {
  const { t } = useTranslation();
  const { restored, removed, plansBack, plansLost } = undo;
  const sentences = [
    restored > 0 && t('imports.undo.restored', { count: restored }),
    removed > 0 && t('imports.undo.removed', { count: removed }),
    undo.reactivates && t('imports.undo.signInAgain'),
    t('imports.undo.editsStay'),
  ];
  return (
    <>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      <PlanList title={t('imports.undo.back')} plans={plansBack} />
      {plansBack.count > 0 && <Text color="muted">{t('imports.undo.backHint')}</Text>}
      <PlanList title={t('imports.undo.lost')} plans={plansLost} />
      {plansLost.count > 0 && <Text color="muted">{t('imports.undo.lostHint')}</Text>}
      <LossLists {...undo} />
    </>
  );
}
