import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../theme';
import { FrameContext } from './frameContext';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned under the header: a search box, ScrollingTabs. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as a List. */
  fixed?: boolean;
  children: ReactNode;
}

/** Every screen's frame: safe areas, header with Back, offline strip, scrolling and keyboard. */
export function Screen({ toolbar, footer, fixed, children, ...header }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { online, goBack, aboveTabs } = use(FrameContext);
  useHardwareBack(header.onBack);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View
        style={{ flex: 1, paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}
      >
        <ScreenHeader {...header} onBack={header.onBack ?? goBack} />
        {!online && <OfflineStrip />}
        {Boolean(toolbar) && (
          <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
            {toolbar}
          </Stack>
        )}
        {fixed ? (
          <View style={{ flex: 1 }}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: space.lg, paddingTop: space.sm, gap: space.lg }}
          >
            {children}
          </ScrollView>
        )}
        {Boolean(footer) && (
          <Stack
            gap="sm"
            style={{
              paddingHorizontal: space.lg,
              paddingVertical: space.md,
              borderTopWidth: 1,
              borderColor: colors.line,
            }}
          >
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function OfflineStrip() {
  const { colors } = useTheme();
  return (
    <Row
      role="status"
      style={{
        justifyContent: 'center',
        padding: space.sm,
        marginBottom: space.sm,
        backgroundColor: colors.wash,
      }}
    >
      <Icon glyph={WifiOff} size={16} />
      <Text variant="label">{"You're offline"}</Text>
    </Row>
  );
}
