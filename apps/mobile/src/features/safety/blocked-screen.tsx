import type { Person } from '@clubmatch/contract/fields';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { FormSheet } from '@/ui/form-sheet';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useBlocks, useUnblock } from './queries';
import { ReportFields, useReporting } from './conduct-report-form';

export function BlockedScreen() {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <Screen title={t('safety.blocked.title')} back="/profile" onRefresh={query.refresh}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Ban}
              title={t('safety.blocked.none')}
              message={t('safety.blocked.noneHint')}
            />
          ) : (
            <>
              <Text color="muted">{t('safety.blocked.intro')}</Text>
              <RowGroup>
                {items.map((person) => (
                  <BlockedRow key={person.id} person={person} />
                ))}
              </RowGroup>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function BlockedRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const unblock = useUnblock();
  const label = t('safety.unblock.label');
  const reportLabel = t('safety.report.of.member');
  const [reporting, setReporting] = useState(false);
  const question = {
    title: t('safety.unblock.question', { name }),
    message: t('safety.unblock.effect'),
    confirmLabel: label,
  };
  return (
    <Column gap="none">
      <ListRow leading={<Avatar person={person} size={36} />} title={name} />
      <Row wrap>
        <Chip
          label={label}
          aria-label={`${label}: ${name}`}
          disabled={unblock.blocked || unblock.busy}
          onPress={async () => (await confirm(question)) && unblock.attempt({ id: person.id })}
        />
        <Chip
          icon={Flag}
          label={reportLabel}
          aria-label={`${reportLabel}: ${name}`}
          disabled={unblock.blocked}
          onPress={() => setReporting(true)}
        />
      </Row>
      {reporting && <ReportBlocked person={person} onClose={() => setReporting(false)} />}
    </Column>
  );
}

function ReportBlocked({ person, onClose }: { person: Person; onClose: () => void }) {
  const { t } = useTranslation();
  const reporting = useReporting(undefined);
  const send = reporting.submit(person, () => {
    onClose();
    toast(t('safety.report.sent'));
  });
  return (
    <FormSheet
      title={t('safety.report.of.member')}
      form={reporting.form}
      action={reporting.report}
      submitLabel={t('safety.report.send')}
      onSubmit={send}
      onClose={onClose}
    >
      <ReportFields reporting={reporting} person={person} isBlocked />
    </FormSheet>
  );
}
