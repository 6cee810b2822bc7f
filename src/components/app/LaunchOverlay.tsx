import { Image } from 'expo-image';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FADE_OUT } from '~/components/ui/animations';
import { useAppearanceScheme } from '~/hooks/useAppearanceScheme';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import { PALETTES } from '~/theme/colors';

import nestImage from '../../../assets/images/identity/launch-nest.png';
import splashImage from '../../../assets/images/identity/splash.png';

const INTRO_DURATION_MS = 1250;
const BACKGROUND_FADE = { duration: 200, reduceMotion: ReduceMotion.Never };

/** Equals the splash screen's imageWidth in app.config.ts. */
const SPLASH_SIZE = 200;
/** At this size, the opening in the nest's center fits the splash image's disc. */
const MAX_NEST_SIZE = 1.8 * SPLASH_SIZE;
const INITIAL_REVEAL_SIZE = 0.6 * SPLASH_SIZE;

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  splash: { position: 'absolute', width: SPLASH_SIZE, height: SPLASH_SIZE },
});

/**
 * Starts as a copy of the native splash screen, shows the nest image with a circular reveal, and
 * fades out once `isAppReady`. Under reduced motion it shows the whole image while the app loads.
 */
export function LaunchOverlay({ isAppReady }: { isAppReady: boolean }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { background } = PALETTES[useAppearanceScheme()];
  const [isIntroFinished, setIsIntroFinished] = useState(isMotionReduced);
  const nestSize = Math.min(MAX_NEST_SIZE, useScreenWidth());
  const revealSize = useSharedValue(isMotionReduced ? nestSize : INITIAL_REVEAL_SIZE);

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    revealSize.set(withTiming(nestSize, { duration: INTRO_DURATION_MS, easing }));
    const timer = setTimeout(() => setIsIntroFinished(true), INTRO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revealSize, nestSize]);

  const revealStyle = useAnimatedStyle(() => ({
    width: revealSize.get(),
    height: revealSize.get(),
    borderRadius: revealSize.get() / 2,
  }));
  // The native splash screen has the system's scheme, so a different setting fades in as it loads.
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(background, BACKGROUND_FADE),
  }));

  if (isAppReady && isIntroFinished) return null;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('common.appName')}
      exiting={FADE_OUT}
      style={[StyleSheet.absoluteFill, styles.centered, backgroundStyle]}
    >
      <Animated.View testID="launch-nest" style={[styles.centered, revealStyle]}>
        <Image
          source={nestImage}
          style={{ position: 'absolute', width: nestSize, height: nestSize }}
        />
      </Animated.View>
      <Image source={splashImage} style={styles.splash} onLoadEnd={hideNativeSplash} />
    </Animated.View>
  );
}
