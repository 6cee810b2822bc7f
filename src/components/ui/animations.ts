import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

// Fades are what reduced motion asks for, so Reanimated must not skip them.
export const FADE_IN = FadeIn.duration(200).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(250).reduceMotion(ReduceMotion.Never);
