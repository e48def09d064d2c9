import { View } from 'react-native';
import { radius, space, useTheme } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const tones = {
  live: { fill: 'accent', border: 'accent', text: 'onAccent' },
  waiting: { fill: 'transparent', border: 'lineStrong', text: 'text' },
  finished: { fill: 'tintStrong', border: 'tintStrong', text: 'text' },
  problem: { fill: 'errorWash', border: 'errorWash', text: 'error' },
} as const;

export interface BadgeProps {
  label: string;
  tone: keyof typeof tones;
  icon?: Glyph;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, border, text } = tones[tone];
  return (
    <Row>
      <Row
        gap="xs"
        style={{
          paddingVertical: 2,
          paddingHorizontal: 7,
          borderRadius: radius.badge,
          borderWidth: 1,
          borderColor: colors[border],
          backgroundColor: colors[fill],
        }}
      >
        {icon && <Icon glyph={icon} size={13} color={text} />}
        <Text variant="overline" color={text} style={{ letterSpacing: 0.3 }}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** Draws nothing at zero. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      style={{
        minWidth: 20,
        paddingVertical: 2,
        paddingHorizontal: space.xs + 1,
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
      }}
    >
      <Text variant="caption" color="onAccent" centered numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
