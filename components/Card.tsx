import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useTheme } from '../theme';
import { Tappable, type PressHandler } from './Tappable';

interface CardProps {
  /** A card that is pressed as a whole holds no controls of its own. */
  onPress?: PressHandler;
  fill?: 'background' | 'tint' | 'wash';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, fill = 'background', style, children }: CardProps) {
  const { colors } = useTheme();
  const frame = {
    padding: 14,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: fill === 'background' ? colors.line : colors[fill],
    backgroundColor: colors[fill],
  };
  return onPress ? (
    <Tappable onPress={onPress} style={[frame, style]}>
      {children}
    </Tappable>
  ) : (
    <View style={[frame, style]}>{children}</View>
  );
}
