import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

const emphasized = { easing: Easing.bezier(0.2, 0, 0, 1), reduceMotion: ReduceMotion.System };

export const timings = {
  short: { ...emphasized, duration: 200 },
  long: { ...emphasized, duration: 400 },
} satisfies Record<string, WithTimingConfig>;
