import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useIsScreenReaderEnabled } from '../../platform/useIsScreenReaderEnabled';
import { usePanZoom } from './usePanZoom';

export interface PanZoomHandle {
  resetView: () => void;
  /** True during and just after a pan, when a touch is meant to stop the content. */
  isMoving: () => boolean;
}

interface PanZoomViewProps {
  ref: Ref<PanZoomHandle>;
  children: ReactNode;
}

/** Gestures transform the content. A screen reader needs a scroll view to reach what is off screen. */
export function PanZoomView({ ref, children }: PanZoomViewProps): ReactElement {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const viewportSize = useSharedValue({ width: 0, height: 0 });
  // Unbounded until measured: a height of 0 would centre the content for the first frame.
  const contentHeight = useSharedValue(Infinity);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const { gesture, transformStyle, resetTransform, isMoving } = usePanZoom({
    viewportSize,
    contentHeight,
    scrollOffset,
  });

  useImperativeHandle(ref, () => ({
    isMoving,
    resetView(): void {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      resetTransform();
    },
  }));

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="pan-zoom-viewport"
      scrollEnabled={isScreenReaderEnabled}
      showsVerticalScrollIndicator={false}
      // Shorter content would be centred at scale 1, and then clipped by its own container.
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => viewportSize.set(nativeEvent.layout)}
      onContentSizeChange={(_width, height) => contentHeight.set(height)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="overflow-hidden">
          <Animated.View style={[{ transformOrigin: 'left top' }, transformStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.ScrollView>
  );
}
