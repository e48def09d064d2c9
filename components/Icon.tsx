import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ glyph: Drawing, size = 18, color = 'text', fill }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
}
