import type { Person } from '@clubmatch/contract/fields';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { useColors } from '@/ui/theme';

type Props = { size: number; invited?: Person };

/** A dashed circle: with the face of whoever has been invited for it, or else with a plus. */
export function EmptySeat({ size, invited }: Props) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: useColors().muted,
  };
  return (
    <View style={[styles.seat, circle]}>
      {invited ? <Avatar person={invited} size={size - 10} /> : <Icon glyph={Plus} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { borderWidth: 1.5, borderStyle: 'dashed', alignItems: 'center', justifyContent: 'center' },
});
