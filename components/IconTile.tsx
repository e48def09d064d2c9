import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';

interface IconTileProps {
  icon: Glyph;
  size?: number;
  accent?: boolean;
}

export function IconTile({ icon, size = 44, accent }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accent ? colors.accent : colors.tintStrong,
      }}
    >
      <Icon glyph={icon} size={size * 0.46} color={accent ? 'onAccent' : 'text'} />
    </View>
  );
}
