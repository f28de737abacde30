import type { Person } from '@clubmatch/contract/fields';
import { View } from 'react-native';
import { Avatar } from './avatar';
import { Row } from './layout';

/** One player's avatar, or a pair's, tucked together. */
export function Faces({ players, size }: { players: Person[]; size: number }) {
  return (
    <Row gap="none">
      {players.map((player, index) => (
        <View key={player.id} style={index > 0 && { marginLeft: -size / 6 }}>
          <Avatar person={player} size={size} />
        </View>
      ))}
    </Row>
  );
}
