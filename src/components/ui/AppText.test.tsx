import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { AppText, FontScalingContext } from './AppText';

function renderTextMetrics({ platform, fontScale, isScalable = true }) {
  jest.replaceProperty(Platform, 'OS', platform);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(
    <FontScalingContext value={isScalable}>
      <AppText maxFontSizeMultiplier={1.5} style={{ fontSize: 10, lineHeight: 14 }}>
        100
      </AppText>
    </FontScalingContext>,
  );
  const { allowFontScaling, style } = screen.getByText('100').props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { allowFontScaling, fontSize, lineHeight };
}

afterEach(() => jest.restoreAllMocks());

test('on Android, a fontScale past the limit fixes fontSize and lineHeight at the limit', () => {
  const metrics = renderTextMetrics({ platform: 'android', fontScale: 2 });

  expect(metrics).toEqual({ allowFontScaling: false, fontSize: 15, lineHeight: 21 });
});

test.each([
  ['android', 1.3],
  ['ios', 2],
])('on %s, fontScale %d is applied natively', (platform, fontScale) => {
  const metrics = renderTextMetrics({ platform, fontScale });

  expect(metrics).toEqual({ allowFontScaling: true, fontSize: 10, lineHeight: 14 });
});

test('on Android, FontScalingContext false disables scaling past the limit too', () => {
  const metrics = renderTextMetrics({ platform: 'android', fontScale: 2, isScalable: false });

  expect(metrics).toEqual({ allowFontScaling: false, fontSize: 10, lineHeight: 14 });
});
