import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ShowToast, ToastContext, type ToastKind } from '../../hooks/useToast';
import { playHaptic } from '../../platform/haptics';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TOAST_DURATION_MS = 4_000;
/** Clears the tab bar and a screen's bottom button. */
const TOAST_BOTTOM_OFFSET_DP = 88;

const TOAST_ICONS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'check-circle', color: colors.primary },
  error: { name: 'error-outline', color: colors.error },
  info: { name: 'info-outline', color: colors.secondary },
  badge: { name: 'military-tech', color: colors.signboard },
};

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
    if (kind !== 'info') playHaptic(kind === 'error' ? 'error' : 'success');
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-5 items-center"
          style={{ bottom: insets.bottom + TOAST_BOTTOM_OFFSET_DP, pointerEvents: 'none' }}
        >
          <Animated.View entering={FadeIn} style={{ maxWidth: '100%' }}>
            <View
              role="status"
              className="flex-row items-center gap-3 rounded-item border border-outline bg-selected px-4 py-3"
            >
              <Icon {...TOAST_ICONS[toast.kind]} size={20} />
              <AppText weight="semibold" className="shrink">
                {toast.message}
              </AppText>
            </View>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}
