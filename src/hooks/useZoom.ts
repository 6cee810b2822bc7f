import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  applyPan,
  applyZoom,
  createAnchoredTransform,
  createZoomBounds,
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  type ZoomTransform,
} from '~/lib/zoom/zoomTransform';
import type { Point } from '~/types/geometry';

/** Two presses of a zoom button cover the whole range. */
const BUTTON_ZOOM_FACTOR = 1.75;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const IS_ANDROID = Platform.OS === 'android';

type ZoomLevel = 'min' | 'between' | 'max';

export interface Zoom {
  transform: SharedValue<ZoomTransform>;
  gesture: ComposedGesture;
  level: ZoomLevel;
  zoomIn(): void;
  zoomOut(): void;
}

function getZoomLevel(scale: number): ZoomLevel {
  'worklet';
  if (scale <= 1) return 'min';
  return scale >= MAX_ZOOM_SCALE ? 'max' : 'between';
}

/**
 * Gestures run on the UI thread. `selectedPoint` (0–1) is panned into view when it changes.
 * `contentAspectRatio` is for letterboxed content, whose margins are then never zoomed into view.
 */
export function useZoom(
  width: number,
  height: number,
  selectedPoint: Point | null,
  contentAspectRatio?: number,
): Zoom {
  const bounds = createZoomBounds({ width, height }, contentAspectRatio);
  const transform = useSharedValue<ZoomTransform>(IDENTITY_TRANSFORM);
  const [level, setLevel] = useState<ZoomLevel>('min');

  useAnimatedReaction(
    () => getZoomLevel(transform.get().scale),
    (currentLevel, previousLevel) => {
      if (currentLevel !== (previousLevel ?? 'min')) scheduleOnRN(setLevel, currentLevel);
    },
  );

  useEffect(() => {
    if (!selectedPoint) return;
    const point = { x: selectedPoint.x * width, y: selectedPoint.y * height };
    transform.set(withTiming(createAnchoredTransform(transform.get().scale, point)));
  }, [selectedPoint, width, height, transform]);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onTouchesMove(({ numberOfTouches }, stateManager) => {
      'worklet';
      // Android's ScrollView would intercept a vertical pinch before the pinch activates by itself.
      if (IS_ANDROID && numberOfTouches > 1) stateManager.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    });

  // While the content is not zoomed, a drag scrolls the screen instead.
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(level !== 'min')
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, bounds));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      const targetTransform =
        transform.get().scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_ZOOM_FACTOR, { x, y }, bounds);
      transform.set(withTiming(targetTransform));
    });

  function zoomByFactor(factor: number): void {
    const { x, y } = selectedPoint ?? { x: 0.5, y: 0.5 };
    const focus = { x: x * width, y: y * height };
    transform.set(withTiming(applyZoom(transform.get(), factor, focus, bounds)));
  }

  return {
    transform,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    level,
    zoomIn: () => zoomByFactor(BUTTON_ZOOM_FACTOR),
    zoomOut: () => zoomByFactor(1 / BUTTON_ZOOM_FACTOR),
  };
}
