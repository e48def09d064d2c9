import Shirt from 'lucide-react-native/icons/shirt';
import { View } from 'react-native';
import type { RosterEntry } from '../../data/teams/records';
import { useTheme } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface JerseyTileProps {
  player: Pick<RosterEntry, 'jersey' | 'status'>;
  size?: number;
}

/** Shows `player.jersey`, on the accent color once the player is active. */
export function JerseyTile({ player, size = 44 }: JerseyTileProps) {
  const { colors } = useTheme();
  const isActive = player.status === 'active';
  if (!player.jersey) return <IconTile icon={Shirt} size={size} accent={isActive} />;
  return (
    <View
      role="img"
      aria-label={`Jersey ${player.jersey}`}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isActive ? colors.accent : colors.tintStrong,
      }}
    >
      <Text
        variant={size > 50 ? 'title' : 'heading'}
        color={isActive ? 'onAccent' : 'text'}
        allowFontScaling={false}
      >
        {player.jersey}
      </Text>
    </View>
  );
}
