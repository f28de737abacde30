import type { Person } from '@clubmatch/contract/fields';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';

const places = [
  { top: 0, left: 0 },
  { bottom: 0, right: 0 },
  { top: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Up to four people in the room of one avatar. */
export function FaceCluster({ people }: { people: Person[] }) {
  const size = [44, 44, 28][people.length] ?? 23;
  return (
    <View style={styles.frame}>
      {people.slice(0, places.length).map((person, index) => (
        <View
          key={person.id}
          style={[styles.face, places[index], people.length === 3 && index === 1 && styles.centred]}
        >
          <Avatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 44, height: 44 },
  face: { position: 'absolute' },
  centred: { right: 10.5 },
});
