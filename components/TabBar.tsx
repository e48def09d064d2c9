import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../theme';
import { CountBadge } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Tab {
  label: string;
  icon: Glyph;
  active: boolean;
  /** How many things wait there. */
  count: number;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="tablist"
      aria-label="Main"
      gap="none"
      style={{
        paddingBottom: insets.bottom,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.background,
      }}
    >
      {tabs.map(({ label, icon, active, count, onPress }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={active}
          aria-label={count > 0 ? `${label}, ${count} new` : label}
          onPress={onPress}
          style={{ flex: 1, alignItems: 'center', gap: 3, paddingBottom: space.sm }}
        >
          <View
            style={{
              width: 26,
              height: 3,
              marginBottom: space.xs,
              borderRadius: 2,
              backgroundColor: active ? colors.accent : colors.transparent,
            }}
          />
          <Icon glyph={icon} size={22} color={active ? 'link' : 'secondary'} />
          <Text
            variant="caption"
            color={active ? 'link' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ fontWeight: active ? '800' : '500' }}
          >
            {label}
          </Text>
          <View style={{ position: 'absolute', top: space.xs, left: '55%' }}>
            <CountBadge count={count} />
          </View>
        </Tappable>
      ))}
    </Row>
  );
}
