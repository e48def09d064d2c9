import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, radius, space, useTheme } from '../theme';
import { Text } from './Text';

const durationsMs = { success: 3000, notice: 4000, failure: 7000 };

interface ToastContent {
  kind: keyof typeof durationsMs;
  message: string;
  detail?: string;
}

/** State for one toast, which is announced to screen readers and then cleared by a timer. */
export function useToastState() {
  const [toast, setToast] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!toast) return;
    const { kind, message, detail } = toast;
    AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
    const timer = setTimeout(() => setToast(null), durationsMs[kind]);
    return () => clearTimeout(timer);
  }, [toast]);
  return [toast, setToast] as const;
}

export function Toasts({ toasts }: { toasts: (ToastContent | null)[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        position: 'absolute',
        top: insets.top + space.sm,
        alignSelf: 'center',
        width: '92%',
        maxWidth: columnWidth.app,
        gap: space.xs,
        pointerEvents: 'none',
      }}
    >
      {toasts.map((toast) => toast && <Toast key={toast.kind} {...toast} />)}
    </View>
  );
}

function Toast({ kind, message, detail }: ToastContent) {
  const { colors } = useTheme();
  const isFailure = kind === 'failure';
  const backgroundColor = isFailure ? colors.error : colors.strong;
  return (
    <View
      role={isFailure ? 'alert' : 'status'}
      style={{ padding: 14, borderRadius: radius.card, backgroundColor }}
    >
      <Text variant="strong" color="onStrong">
        {message}
      </Text>
      {detail ? (
        <Text variant="detail" color="onStrong" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
