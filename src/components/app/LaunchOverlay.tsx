import { Image } from 'expo-image';
import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FADE_OUT } from '~/components/ui/animations';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import { PALETTES, type ColorScheme } from '~/theme/colors';

import nestImage from '../../../assets/images/identity/launch-nest.png';
import splashImage from '../../../assets/images/identity/splash.png';

const INTRO_DURATION_MS = 1250;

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
 * Starts as a copy of the native splash screen, digs a nest outward from the mark, and fades once
 * the app is ready. Under reduced motion it shows the finished nest only while the app loads.
 */
export function LaunchOverlay({ isAppReady }: { isAppReady: boolean }): ReactNode {
  const isMotionReduced = useReducedMotion();
  // The native splash screen follows the system's scheme, which the appearance setting overrides.
  const [splashScheme] = useState<ColorScheme>(() =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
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

  if (isAppReady && isIntroFinished) return null;
  const backgroundColor = PALETTES[splashScheme].background;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('common.appName')}
      exiting={FADE_OUT}
      style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor }]}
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
