import type { Court } from '@clubmatch/contract/courts';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { toggled } from '@/ui/toggles';

type Props = {
  label: string;
  courts: Pick<Court, 'id' | 'name' | 'sport'>[];
  value: string[];
  onChange: (courtIds: string[]) => void;
};

/** Any number of the club's courts. */
export function CourtChoice({ hint, error, ...chips }: Props & { hint?: string; error?: string }) {
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <CourtChips {...chips} />
    </Field>
  );
}

/** The same, with a label for screen readers only. */
export function CourtChips({ label, courts, value, onChange }: Props) {
  return (
    <Row role="group" aria-label={label} wrap gap="xs">
      {courts.map(({ id, ...court }) => (
        <Chip
          key={id}
          label={courtLabel(court, courts)}
          selected={value.includes(id)}
          onPress={() => onChange(toggled(value, id))}
        />
      ))}
    </Row>
  );
}
