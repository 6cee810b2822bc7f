import { expect } from '@playwright/test';

import { test } from './appFixture';
import { buildSampleValues } from '../../dev/sampleColonies';
import { pressControl } from '../../scripts/preview/actions';

async function openSampleColony(openApp, name) {
  const page = await openApp({ storedValues: buildSampleValues(new Date()) });
  await pressControl(page, new RegExp(`^${name}, `));
  return page;
}

/** Scrolls repeatedly, because the list grows as it renders more rows. */
async function scrollToFounding(page) {
  await expect(async () => {
    await page.getByTestId('timeline').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Colony founded')).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** Starts near the first count, and returns the chart's heading while the pointer is down. */
async function dragOnChart(page, offset) {
  const chart = page.getByTestId('growth-chart');
  await chart.hover({ position: { x: 60, y: 100 } });
  const { x, y } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60 + offset.x, y + 100 + offset.y, { steps: 10 });
  return page.getByTestId('shown-count');
}

test('the filter chips stay in view at the end of the timeline', async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Amber');

  await scrollToFounding(page);

  await expect(page.getByRole('radio', { name: 'All' })).toBeInViewport({ ratio: 1 });
});

test('a filter selected at the end of the timeline shows its newest row', async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Amber');
  await scrollToFounding(page);

  await pressControl(page, 'Count', 'radio');

  await expect(page.getByRole('button', { name: /^Count, 86 / })).toBeInViewport({ ratio: 1 });
});

test('a filter with one row does not move the chips', async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Amber');
  await scrollToFounding(page);
  const chips = page.getByRole('radiogroup', { name: 'Entry type' });
  const expectedBox = await chips.boundingBox();

  await pressControl(page, 'Move', 'radio');

  await expect(page.getByText('Moved nest')).toBeInViewport();
  expect(await chips.boundingBox()).toEqual(expectedBox);
});

test('a horizontal drag on the chart selects a count', async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Amber');

  await expect(await dragOnChart(page, { x: -30, y: 0 })).toHaveText(/^4 workers/);
});

test('a vertical drag on the chart selects nothing', async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Amber');

  const heading = await dragOnChart(page, { x: -10, y: -80 });
  await page.mouse.up();

  expect(await heading.textContent()).toMatch(/^86 workers/);
});

test("a hint opens its guide with the section's heading in view", async ({ openApp }) => {
  const page = await openSampleColony(openApp, 'Driveway');

  await pressControl(page, /^The first workers/, 'link');

  await expect(page.getByRole('heading', { name: 'The first workers' })).toBeInViewport();
});
