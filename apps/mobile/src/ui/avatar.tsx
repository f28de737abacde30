import { Image, StyleSheet, View } from 'react-native';
import { usePhoto } from '@/client/photos';
import { Text } from './text';
import { pastels } from './theme';

const fills = Object.values(pastels);

function initials(name: string) {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

function fillFor(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return fills[sum % fills.length];
}

type Props = { person: { name: string | null; photoId?: string | null }; size?: number };

/** The initials stay under the photo, so they show while it loads and when there is no network. */
export function Avatar({ person, size = 44 }: Props) {
  const name = person.name?.trim() || '?';
  const uri = usePhoto(person.photoId);
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, circle, { backgroundColor: fillFor(name) }]}>
      <Text
        weight="extrabold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
