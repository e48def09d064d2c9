import { View } from 'react-native';
import { Icon, Text } from '..';
import type { MapPin } from '../../data/discover/map';
import { radius, touchTarget, useTheme } from '../../theme';
import { listingIcons } from './listingIcons';

/** A map marker: the type's icon for one listing, and the listing count for several. */
export function PinMarker({ pin, selected }: { pin: MapPin; selected: boolean }) {
  const { colors } = useTheme();
  const foreground = selected ? 'onAccent' : 'onHero';
  return (
    <View
      collapsable={false}
      style={{ width: touchTarget, height: touchTarget, padding: selected ? 2 : 6 }}
    >
      <View
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.pill,
          borderWidth: 2,
          borderColor: colors[foreground],
          backgroundColor: selected ? colors.accent : colors.hero,
        }}
      >
        {pin.listingIds.length > 1 ? (
          <Text variant="label" color={foreground} allowFontScaling={false}>
            {pin.listingIds.length}
          </Text>
        ) : (
          <Icon glyph={listingIcons[pin.type]} size={16} color={foreground} />
        )}
      </View>
    </View>
  );
}
