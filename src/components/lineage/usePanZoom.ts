import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { timings } from '../../theme/motion';
import {
  clampOffset,
  getOffsetBounds,
  getZoomedOffset,
  MAX_SCALE,
  MIN_SCALE,
  type OffsetBounds,
} from './panZoomGeometry';

const MIN_MOVEMENT_PER_FRAME_DP = 2;
const SETTLE_DURATION_MS = 200;

interface PanZoomLayout {
  viewportSize: SharedValue<{ width: number; height: number }>;
  contentHeight: SharedValue<number>;
  scrollOffset: SharedValue<number>;
}

interface PanZoom {
  gesture: ComposedGesture;
  transformStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  resetTransform: () => void;
  isMoving: () => boolean;
}

function getBounds(layout: PanZoomLayout, scale: number): { x: OffsetBounds; y: OffsetBounds } {
  'worklet';
  const { width, height } = layout.viewportSize.get();
  return {
    x: getOffsetBounds(width, width * scale, 0),
    y: getOffsetBounds(height, layout.contentHeight.get() * scale, layout.scrollOffset.get()),
  };
}

function setToCurrentTime(timestampMs: SharedValue<number>): void {
  'worklet';
  timestampMs.set(Date.now());
}

function isWithinSettleDuration(timestampMs: SharedValue<number>): boolean {
  'worklet';
  return Date.now() - timestampMs.get() < SETTLE_DURATION_MS;
}

/** The content is as wide as the viewport at scale 1, and is scaled from its top left corner. */
export function usePanZoom(layout: PanZoomLayout): PanZoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const lastMovedAtMs = useSharedValue(0);
  const wasMovingAtTouchStart = useSharedValue(false);

  function setOffsets(x: number, y: number): void {
    'worklet';
    const bounds = getBounds(layout, scale.get());
    offsetX.set(clampOffset(x, bounds.x));
    offsetY.set(clampOffset(y, bounds.y));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      wasMovingAtTouchStart.set(isWithinSettleDuration(lastMovedAtMs));
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    })
    .onChange(({ changeX, changeY }) =>
      setOffsets(offsetX.get() + changeX, offsetY.get() + changeY),
    )
    .onEnd(({ velocityX, velocityY }) => {
      setToCurrentTime(lastMovedAtMs);
      const bounds = getBounds(layout, scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: bounds.x }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: bounds.y }));
    })
    .onFinalize(() => {
      // A touch that stops the momentum is not a press, however long it is held.
      if (wasMovingAtTouchStart.get()) setToCurrentTime(lastMovedAtMs);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE);
    const appliedChange = nextScale / scale.get();
    scale.set(nextScale);
    setOffsets(
      getZoomedOffset(offsetX.get(), focalX, appliedChange),
      getZoomedOffset(offsetY.get(), focalY, appliedChange),
    );
  });

  useAnimatedReaction(
    () => offsetY.get(),
    (current, previous) => {
      if (Math.abs(current - (previous ?? 0)) >= MIN_MOVEMENT_PER_FRAME_DP)
        setToCurrentTime(lastMovedAtMs);
    },
  );

  const transformStyle = useAnimatedStyle<ViewStyle>(() => {
    const bounds = getBounds(layout, scale.get());
    return {
      transform: [
        { translateX: clampOffset(offsetX.get(), bounds.x) },
        { translateY: clampOffset(offsetY.get(), bounds.y) },
        { scale: scale.get() },
      ],
    };
  });

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    transformStyle,
    resetTransform() {
      scale.set(withTiming(1, timings.long));
      offsetX.set(withTiming(0, timings.long));
      offsetY.set(withTiming(0, timings.long));
    },
    isMoving: () => isWithinSettleDuration(lastMovedAtMs),
  };
}
