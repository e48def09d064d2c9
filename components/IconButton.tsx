import { View } from 'react-native';
import { radius, touchTarget, useTheme } from '../theme';
import { CountBadge } from './Badge';
import type { Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

const looks = {
  tinted: { fill: 'tint', icon: 'text' },
  plain: { fill: 'transparent', icon: 'text' },
  primary: { fill: 'accent', icon: 'onAccent' },
  onHero: { fill: 'hero', icon: 'onHero' },
} as const;

interface IconButtonProps extends Action {
  icon: Glyph;
  look?: keyof typeof looks;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, look = 'tinted', count = 0, ...rest }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Tappable
      {...rest}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={{
        width: touchTarget,
        height: touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors[looks[look].fill],
      }}
    >
      <Icon glyph={icon} size={20} color={looks[look].icon} />
      <View style={{ position: 'absolute', top: -4, right: -4 }}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}
