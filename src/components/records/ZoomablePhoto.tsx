import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '../../domain/bowlRecord';
import { timings } from '../../theme/motion';
import { RecordPhoto } from './RecordPhoto';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_DP = 60;

function clampOffset(offset: number, viewportSize: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

interface ZoomablePhotoProps {
  photo: Photo;
  /** The accessibility label. */
  label: string;
  /** Called with 1 for a swipe to the next photo and -1 for the previous, unless zoomed in. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({ photo, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const displayedHeight = Math.min(height, (width * photo.height) / photo.width);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, displayedHeight, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE_DP) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, timings.short));
    });

  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), displayedHeight, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, photoStyle]}>
          <RecordPhoto photo={photo} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
