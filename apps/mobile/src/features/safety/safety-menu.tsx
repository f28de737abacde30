import type { Person } from '@clubmatch/contract/fields';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FormSubmit } from '@/ui/form-sheet';
import { leaveForm } from '@/ui/leave-guard';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { copy } from '../clubs/copy';
import { useBlock } from './queries';
import { ReportFields, useReporting, type Subject } from './conduct-report-form';

type Props = {
  people: Person[];
  /** Their message or post. Without one, a report is about the member. */
  subject?: Subject;
  /** The menu is on the member's own page, so it need not lead there. */
  onTheirPage?: boolean;
  hint?: string;
  /** For a screen that a block takes away. */
  onBlocked?: () => void;
};

export function SafetyButton(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('safety.menu')} onPress={() => setOpen(true)} />
      {open && <SafetyMenu {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Copying, reporting and blocking. Choosing Report turns the same sheet into the report form. */
export function SafetyMenu({ people, hint, ...props }: Props & { onClose: () => void }) {
  const { subject, onClose, onBlocked } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const blocking = useBlock();
  const [reported, setReported] = useState<Person>();
  const reporting = useReporting(subject);

  const block = (person: Person, done: string) =>
    blocking.attempt({ id: person.id }, () => {
      onClose();
      onBlocked?.();
      toast(done);
    });

  async function askToBlock(person: Person) {
    const name = format.name(person);
    const sure = await confirm({
      title: t('safety.block.question', { name }),
      message: t('safety.block.effect'),
      confirmLabel: t('safety.block.label'),
      danger: true,
    });
    if (sure) await block(person, t('safety.block.done', { name }));
  }

  if (reported) {
    const send = reporting.submit(reported, async (alsoBlock) => {
      if (alsoBlock) return void (await block(reported, t('safety.report.sentAndBlocked')));
      onClose();
      toast(t('safety.report.sent'));
    });
    return (
      <Sheet
        title={t(`safety.report.of.${subject?.kind ?? 'member'}`)}
        onClose={() => leaveForm(reporting.form.getValues('note') !== '', onClose)}
        footer={
          <FormSubmit
            form={reporting.form}
            action={reporting.report}
            submitLabel={t('safety.report.send')}
            onSubmit={send}
          />
        }
      >
        <ReportFields reporting={reporting} person={reported} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('safety.menu')} onClose={onClose}>
      {people.map((person) => (
        <PersonRows
          key={person.id}
          {...props}
          person={person}
          disabled={blocking.blocked || blocking.busy}
          onReport={() => setReported(person)}
          onBlock={() => askToBlock(person)}
        />
      ))}
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <OfflineNote action={blocking} />
    </Sheet>
  );
}

type RowsProps = Pick<Props, 'subject' | 'onTheirPage'> & {
  person: Person;
  disabled: boolean;
  onReport: () => void;
  onBlock: () => unknown;
  onClose: () => void;
};

function PersonRows({ person, subject, onTheirPage, disabled, ...on }: RowsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMember = person.name !== null;
  function openPage() {
    on.onClose();
    router.push(`/member/${person.id}`);
  }
  return (
    <RowGroup>
      <ListRow
        prominent
        leading={<Avatar person={person} size={36} />}
        title={format.name(person)}
        onPress={isMember && !onTheirPage ? openPage : undefined}
      />
      {subject?.kind === 'message' && (
        <ListRow
          icon={Copy}
          title={t('safety.copyMessage')}
          trailing={null}
          onPress={() => copy(subject.body).then(on.onClose)}
        />
      )}
      <ListRow
        icon={Flag}
        title={t(`safety.report.of.${subject?.kind ?? 'member'}`)}
        disabled={disabled}
        onPress={on.onReport}
      />
      {isMember && (
        <ListRow
          danger
          icon={Ban}
          title={t('safety.block.label')}
          trailing={null}
          disabled={disabled}
          onPress={on.onBlock}
        />
      )}
    </RowGroup>
  );
}
