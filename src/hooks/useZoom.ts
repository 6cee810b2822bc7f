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
  MAX_ZOOM_SCALE,
  panTransform,
  revealPoint,
  zoomTransform,
  type Point,
  type ZoomTransform,
} from '~/lib/zoom/zoomTransform';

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

/** Gestures run on the UI thread. `selectedPoint` (0–1) is panned into view when it changes. */
export function useZoom(width: number, height: number, selectedPoint: Point | null): Zoom {
  const size = { width, height };
  const transform = useSharedValue<ZoomTransform>({ scale: 1, x: 0, y: 0 });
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
    transform.set(withTiming(revealPoint(transform.get().scale, point)));
  }, [selectedPoint, width, height, transform]);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onTouchesMove(({ numberOfTouches }, stateManager) => {
      'worklet';
      // Android's ScrollView would take a vertical pinch before the pinch activates by itself.
      if (IS_ANDROID && numberOfTouches > 1) stateManager.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, size));
    });

  // While the content is not zoomed, a drag scrolls the screen instead.
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(level !== 'min')
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM_FACTOR;
      transform.set(withTiming(zoomTransform(transform.get(), factor, { x, y }, size)));
    });

  function zoomByFactor(factor: number): void {
    const { x, y } = selectedPoint ?? { x: 0.5, y: 0.5 };
    const focus = { x: x * width, y: y * height };
    transform.set(withTiming(zoomTransform(transform.get(), factor, focus, size)));
  }

  return {
    transform,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    level,
    zoomIn: () => zoomByFactor(BUTTON_ZOOM_FACTOR),
    zoomOut: () => zoomByFactor(1 / BUTTON_ZOOM_FACTOR),
  };
}
