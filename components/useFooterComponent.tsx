import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useState, type FC, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';
import { space, useTheme } from '../theme';

interface FooterProps extends BottomSheetFooterProps {
  store: StoreApi<{ content: ReactNode }>;
}

/**
 * Returns a sheet's `footerComponent`, which keeps its identity when `content` changes. A new
 * component would remount the buttons and cancel a press. Context does not cross the sheet's portal.
 */
export function useFooterComponent(content: ReactNode): FC<BottomSheetFooterProps> {
  const [store] = useState(() => createStore(() => ({ content })));
  useLayoutEffect(() => store.setState({ content }), [store, content]);
  return useCallback((props) => <Footer {...props} store={store} />, [store]);
}

function Footer({ store, ...position }: FooterProps) {
  const { content } = useStore(store);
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
      {content}
    </BottomSheetFooter>
  );
}
