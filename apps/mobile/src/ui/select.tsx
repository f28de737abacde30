import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from './card';
import { Chip, ChipChoice, type ChoiceProps } from './chip';
import { Field, useInputStyle, type FieldProps } from './field';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Press } from './press';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './theme';

type Props<Value> = FieldProps &
  ChoiceProps<Value> & {
    /** A chip instead of a form field, for filters. */
    chip?: boolean;
    /** Lays many short options out as a grid. */
    dense?: boolean;
    /** Stands beside an option in the list. */
    aside?: (value: Value) => ReactNode;
  };

export function Select<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, chip, dense } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? t('app.choose');
  const choose = (chosen: Value) => {
    setOpen(false);
    props.onChange(chosen);
  };

  return (
    <>
      {chip ? (
        <Chip
          label={shown}
          aria-label={`${label}: ${shown}`}
          trailingIcon={ChevronDown}
          onPress={() => setOpen(true)}
        />
      ) : (
        <FieldButton {...props} shown={shown} onPress={() => setOpen(true)} />
      )}
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        {dense ? (
          <ChipChoice grid label={label} options={options} value={value} onChange={choose} />
        ) : (
          <View role="radiogroup" aria-label={label}>
            <RowGroup>
              {options.map((option) => (
                <ListRow
                  key={option.value}
                  role="radio"
                  aria-checked={option.value === value}
                  title={option.label}
                  trailing={
                    <>
                      {option.value === value && <Icon glyph={Check} color="primary" />}
                      {props.aside?.(option.value)}
                    </>
                  }
                  onPress={() => choose(option.value)}
                />
              ))}
            </RowGroup>
          </View>
        )}
      </Sheet>
    </>
  );
}

/** Looks like an input, and opens a picker. */
export function FieldButton(props: FieldProps & { shown: string; onPress: () => void }) {
  const { label, hint, error, grow, shown, onPress } = props;
  const { box } = useInputStyle(error);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <Press aria-label={`${label}: ${shown}`} onPress={onPress} style={[box, styles.button]}>
        <Text grow>{shown}</Text>
        <Icon glyph={ChevronDown} size={18} />
      </Press>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm + 2 },
});
