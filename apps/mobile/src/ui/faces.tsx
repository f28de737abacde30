import type { Person } from '@clubmatch/contract/fields';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Avatar } from './avatar';
import { Row } from './layout';
import { Press } from './press';
import { touchTarget } from './theme';

/** What a tap on a clubmate does. A former member and a guest have no page. */
export const pageOpener = ({ id, name, guest }: Person) =>
  name === null || guest ? undefined : () => router.push(`/member/${id}`);

/** One player's avatar, or a pair's, a little smaller. */
export function Faces({ players, size }: { players: Person[]; size: number }) {
  return (
    <Row gap="none">
      {players.map((player) => (
        <Avatar
          key={player.id}
          person={player}
          size={players.length > 1 ? Math.min(size, PAIRED) : size}
        />
      ))}
    </Row>
  );
}

/** Avatars that each lead to their member's page. */
export function FaceLinks({ players }: { players: Person[] }) {
  return (
    <Row gap="xs">
      {players.map((player) =>
        player.name === null || player.guest ? (
          <Avatar key={player.id} person={player} />
        ) : (
          <Press
            key={player.id}
            aria-label={player.name}
            onPress={pageOpener(player)}
            style={styles.link}
          >
            <Avatar person={player} />
          </Press>
        ),
      )}
    </Row>
  );
}

const PAIRED = 29;

const styles = StyleSheet.create({ link: { borderRadius: touchTarget / 2 } });
