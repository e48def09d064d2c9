import type { ReactNode } from 'react';
import { View } from 'react-native';
import { columnWidth, useTheme } from '../theme';

interface ColumnProps {
  width?: keyof typeof columnWidth;
  children: ReactNode;
}

/** Centres the app in a wide browser. */
export function Column({ width = 'app', children }: ColumnProps) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: colors.tintStrong }}>
      <View
        role="main"
        style={{ flex: 1, width: '100%', maxWidth: columnWidth[width], overflow: 'hidden' }}
      >
        {children}
      </View>
    </View>
  );
}
