import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressControl } from '../support/appDriver';

test('the row of a transitive dependency expands to its copyright line and license text', async () => {
  await launchApp();
  await openTab('Settings');
  await pressControl('Licenses');

  await pressControl('@babel/runtime, MIT');

  expect(
    screen.getByText(/Copyright .* Sebastian McKenzie.* Permission is hereby granted/),
  ).toBeVisible();
});
