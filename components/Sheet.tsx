import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, radius, space, useTheme } from '../theme';
import { discardQuestion, useFeedback } from './feedbackContext';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { BackListenerContext, EnclosingSheetContext } from './sheetContexts';
import { Text } from './Text';
import { useStableComponent } from './useStableComponent';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Drawn at the app's root, so it sees the theme and feedback but not the route or account. */
  children: ReactNode;
  /** Pinned below `children`, which scroll. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered: `{editing && <Sheet …>}`. While the form of a
 * SubmitButton in `children` has unsaved changes, closing needs confirmation and pan-down is off.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const hasFooter = Boolean(footer);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const { confirm } = useFeedback();
  const addBackListener = use(BackListenerContext);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const enclosingSheet = useMemo(() => ({ setHasUnsavedChanges }), []);

  function closeIfMounted() {
    // A sheet that its owner has already removed must not close the owner's next one.
    if (modal.current) onClose();
  }

  function requestClose() {
    // An unmounted sheet still receives presses during its closing animation.
    if (!modal.current) return;
    if (!hasUnsavedChanges) return onClose();
    void confirm(discardQuestion).then((isConfirmed) => isConfirmed && closeIfMounted());
  }

  // The library's backdrop cannot report a press without also moving the sheet.
  const ConfirmingScrim = useStableComponent((props: BottomSheetBackdropProps) => (
    <Pressable aria-hidden tabIndex={-1} style={props.style} onPress={requestClose}>
      <Scrim {...props} pressBehavior="none" accessibilityRole={null} />
    </Pressable>
  ));
  const PinnedFooter = useStableComponent((props: BottomSheetFooterProps) => (
    <Footer {...props}>{footer}</Footer>
  ));

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  const handleBackPress = useEffectEvent(requestClose);
  useEffect(() => addBackListener(() => handleBackPress()), [addBackListener]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={closeIfMounted}
      enablePanDownToClose={!hasUnsavedChanges}
      stackBehavior="push"
      topInset={insets.top + space.xl}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={hasUnsavedChanges ? ConfirmingScrim : Scrim}
      backgroundComponent={Surface}
      footerComponent={hasFooter ? PinnedFooter : undefined}
      style={{ marginHorizontal: Math.max(0, (width - columnWidth.app) / 2) }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={hasFooter}
      >
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={{ padding: space.lg, paddingBottom: insets.bottom + space.xl }}
        >
          <Row>
            <Text variant="heading" role="heading" aria-level={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={requestClose} />
          </Row>
          <EnclosingSheetContext value={enclosingSheet}>{children}</EnclosingSheetContext>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Footer({ children, ...position }: BottomSheetFooterProps & { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter
      {...position}
      style={{
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        paddingBottom: insets.bottom + space.md,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </BottomSheetFooter>
  );
}

function Scrim(props: ComponentProps<typeof BottomSheetBackdrop>) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  const corners = { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet };
  return <View style={[style, corners, { backgroundColor: colors.background }]} />;
}
