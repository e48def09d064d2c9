import Shirt from 'lucide-react-native/icons/shirt';
import type { RosterEntry } from '../../data/teams/records';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Tile } from '../Tile';

interface JerseyTileProps {
  player: Pick<RosterEntry, 'jersey' | 'status'>;
  size?: number;
}

/** Shows `player.jersey`, on the accent color once the player is active. */
export function JerseyTile({ player, size = 44 }: JerseyTileProps) {
  const isActive = player.status === 'active';
  if (!player.jersey) return <IconTile icon={Shirt} size={size} accent={isActive} />;
  return (
    <Tile role="img" aria-label={`Jersey ${player.jersey}`} size={size} accent={isActive}>
      <Text
        variant={size > 50 ? 'title' : 'heading'}
        color={isActive ? 'onAccent' : 'text'}
        allowFontScaling={false}
      >
        {player.jersey}
      </Text>
    </Tile>
  );
}
