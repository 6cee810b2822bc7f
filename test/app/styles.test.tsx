import { screen } from '@testing-library/react-native';

import { getControl, launchApp, openTab, pressControl } from '../support/appDriver';

beforeEach(() => launchApp());

test('a spacing class resolves to points, at 16 per rem', () => {
  expect(getControl('Add your first colony')).toHaveStyle({ paddingTop: 14, borderRadius: 24 });
});

test.each([
  ['Light', '#EFF1F4'],
  ['Dark', '#1F2937'],
])(
  'a color class resolves to the palette of the appearance %s',
  async (appearance, expectedColor) => {
    await openTab('Settings');

    await pressControl(appearance, 'radio');

    expect(screen.getByLabelText('Appearance')).toHaveStyle({ backgroundColor: expectedColor });
  },
);
