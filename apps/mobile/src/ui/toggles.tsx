import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { radius, useColors } from './theme';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

/** The list with this item taken out or, if it was not there, added at the end. */
export const toggled = <Item,>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

const asRow = ({ label, hint, value, onChange, disabled }: Props) => ({
  title: label,
  subtitle: hint,
  disabled,
  'aria-checked': value,
  onPress: () => onChange(!value),
});

export function Checkbox({ trailing = null, ...props }: Props & { trailing?: ReactNode }) {
  const box = props.value ? (
    <Icon glyph={SquareCheckBig} size={24} color="primary" />
  ) : (
    <Icon glyph={Square} size={24} color="muted" />
  );
  return <ListRow role="checkbox" {...asRow(props)} leading={box} trailing={trailing} />;
}

export function Switch(props: Props) {
  const colors = useColors();
  const on = props.value;
  const track = (
    <View style={[styles.track, { backgroundColor: on ? colors.primary : colors.outline }]}>
      <View
        style={[
          styles.thumb,
          { backgroundColor: colors.card, alignSelf: on ? 'flex-end' : 'flex-start' },
        ]}
      />
    </View>
  );
  return <ListRow role="switch" {...asRow(props)} trailing={track} />;
}

type SavingProps = Omit<Props, 'onChange'> & {
  show: (on: boolean) => void;
  /** Resolves with whether it worked. */
  save: (on: boolean) => Promise<boolean>;
};

/** A setting that is saved at a tap. The change shows at once, and is taken back if saving fails. */
export function SavingSwitch({ show, save, ...props }: SavingProps) {
  async function change(on: boolean) {
    show(on);
    if (!(await save(on))) show(!on);
  }
  return <Switch {...props} onChange={change} />;
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
