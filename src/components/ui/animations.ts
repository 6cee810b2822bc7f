import { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

// Fades replace the other animations under reduced motion, so Reanimated must not skip them.
export const FADE_IN = FadeIn.duration(200).reduceMotion(ReduceMotion.Never);
export const FADE_OUT = FadeOut.duration(250).reduceMotion(ReduceMotion.Never);
