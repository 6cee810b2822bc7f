import { expect } from '@playwright/test';

import { test } from './appFixture';
import { fillField, pressControl } from '../../scripts/preview/actions';

// The smallest phone, 320 × 568, without its status bar.
const viewport = { width: 320, height: 548 };

test('"Add your first colony" is inside the initial viewport', async ({ openApp }) => {
  const page = await openApp({ viewport });

  await expect(page.getByRole('button', { name: 'Add your first colony' })).toBeInViewport({
    ratio: 1,
  });
});

test('Save scrolls the error of an offscreen field into view', async ({ openApp }) => {
  const page = await openApp({ viewport });
  await pressControl(page, 'Add colony');
  await page.getByRole('button', { name: 'Choose photo' }).scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Name', { exact: true })).not.toBeInViewport({ ratio: 1 });

  await pressControl(page, 'Save');

  await expect(page.getByLabel('Name', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Give the colony a name')).toBeInViewport({ ratio: 1 });
});

test('the six entry types fit one row', async ({ openApp }) => {
  const page = await openApp({ viewport });
  await pressControl(page, 'Add colony');
  await fillField(page, 'Name', 'Q1');
  await pressControl(page, 'Save');

  await pressControl(page, 'Add entry');

  const radios = page.getByRole('radiogroup', { name: 'Entry type' }).getByRole('radio');
  await expect(radios).toHaveCount(6);
  const topOffsets = await radios.evaluateAll((elements) =>
    elements.map(({ offsetTop }) => offsetTop),
  );
  expect(new Set(topOffsets).size).toBe(1);
});
