import type { Format, Sport } from '@clubmatch/domain/sports';
import { ComingEvenings } from '../evenings/coming-evenings';
import { OpenGames } from '../games/open-games';
import { OtherLevels } from '../games/other-levels';
import { SeekingGroups } from '../groups/group-card';

/** What a member can join, above Find's own proposals. A part with nothing to offer renders nothing. */
export function ToJoin({ sport, format }: { sport: Sport; format: Format }) {
  return (
    <>
      <ComingEvenings sport={sport} />
      <OpenGames sport={sport} format={format} />
      <SeekingGroups sport={sport} format={format} />
      <OtherLevels sport={sport} format={format} />
    </>
  );
}
