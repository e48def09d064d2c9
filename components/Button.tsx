import { ActivityIndicator } from 'react-native';
import { radius, space, touchTarget, useTheme, type ColorName } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';

const looks = {
  primary: { fill: 'accent', label: 'onAccent', border: 'accent' },
  strong: { fill: 'strong', label: 'onStrong', border: 'strong' },
  tinted: { fill: 'tintStrong', label: 'text', border: 'tintStrong' },
  outline: { fill: 'transparent', label: 'text', border: 'lineStrong' },
  danger: { fill: 'transparent', label: 'error', border: 'error' },
  link: { fill: 'transparent', label: 'link', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  label: string;
  onPress: PressHandler;
}

export interface ButtonProps extends Action {
  look?: keyof typeof looks;
  icon?: Glyph;
  small?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  /** The spoken name, where the label alone would not tell it from its neighbours. */
  name?: string;
}

export function Button({ label, look = 'primary', icon, small, grow, name, ...rest }: ButtonProps) {
  const { colors } = useTheme();
  const palette = looks[look];
  return (
    <Tappable
      {...rest}
      aria-label={name ?? label}
      style={[
        {
          minHeight: small || look === 'link' ? touchTarget : 50,
          paddingHorizontal: small ? space.md : space.lg,
          paddingVertical: space.xs,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space.sm,
          borderRadius: small ? radius.control : radius.card,
          borderWidth: 1.5,
          borderColor: colors[palette.border],
          backgroundColor: colors[palette.fill],
        },
        grow && { flex: 1 },
      ]}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors[palette.label]} />
          ) : (
            icon && <Icon glyph={icon} color={palette.label} />
          )}
          <Text
            variant={small ? 'label' : 'strong'}
            color={palette.label}
            centered
            style={look === 'link' && { textDecorationLine: 'underline' }}
          >
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}
