import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/tokens';
import { AppText } from './AppText';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by Android's Back. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the scrolling content, so that it stays reachable above the keyboard. */
  footer: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  children,
  footer,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The divider indicates that the content continues below the footer.
  const dividerClass =
    Math.floor(contentHeight) > viewportHeight ? 'border-outline' : 'border-card';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <View
          className="flex-1 items-center justify-center p-5"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <View className="w-full max-w-md shrink overflow-hidden rounded-card border border-divider bg-card">
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-5 p-6 pb-2"
              onLayout={(event) => setViewportHeight(Math.ceil(event.nativeEvent.layout.height))}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              <View className="gap-2">
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {message !== undefined && <AppText color="secondary">{message}</AppText>}
              </View>
              {children}
            </ScrollView>
            <View className={`border-t px-6 pb-6 pt-3 ${dividerClass}`}>{footer}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
