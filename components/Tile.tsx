import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme';

interface TileProps extends Omit<ViewProps, 'style'> {
  size: number;
  accent?: boolean;
}

/** A rounded square that centers its child. */
export function Tile({ size, accent, ...viewProps }: TileProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accent ? colors.accent : colors.tintStrong,
      }}
    />
  );
}
