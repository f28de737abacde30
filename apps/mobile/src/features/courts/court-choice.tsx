import type { Court } from '@clubmatch/contract/courts';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';

type Props = {
  label: string;
  hint?: string;
  error?: string;
  courts: Court[];
  value: string[];
  onChange: (courtIds: string[]) => void;
};

/** Any number of the club's courts. */
export function CourtChoice({ courts, value, onChange, ...field }: Props) {
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} wrap gap="xs">
        {courts.map(({ id, ...court }) => (
          <Chip
            key={id}
            label={courtLabel(court, courts)}
            selected={value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
