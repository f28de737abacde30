import type { Person } from '@clubmatch/contract/fields';
import { Avatar } from './avatar';
import { Row } from './layout';

/** One player's avatar, or a pair's, a little smaller. */
export function Faces({ players, size }: { players: Person[]; size: number }) {
  return (
    <Row gap="none">
      {players.map((player) => (
        <Avatar key={player.id} person={player} size={players.length > 1 ? size * 0.85 : size} />
      ))}
    </Row>
  );
}
