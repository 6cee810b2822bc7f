import { chromium, type Page } from '@playwright/test';

import { resolveProjectPath } from './paths';
import { buildSampleValues } from '../dev/sampleColonies';
import { getChromiumOptions } from './preview/chromium';
import { buildPreview, openPreview, type PreviewOptions } from './preview/preview';
import { visitAllScreens } from './preview/visitScreens';

/** Longer than a fade animation plus image decoding. */
const SETTLE_DELAY_MS = 500;

const VARIANTS: Record<string, PreviewOptions & { now: Date }> = {
  light: { colorScheme: 'light', now: new Date(2027, 6, 10, 9, 41) },
  dark: { colorScheme: 'dark', now: new Date(2027, 0, 16, 22, 15) },
  narrow: { viewport: { width: 320, height: 568 }, now: new Date(2027, 9, 9, 19, 30) },
};

async function saveScreenshot(page: Page, variant: string, screenName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: resolveProjectPath('screenshots', variant, `${screenName}.png`),
    // A phone draws no focus ring.
    style: '* { outline: none !important }',
  });
}

async function captureScreenshots(): Promise<void> {
  buildPreview();
  const browser = await chromium.launch(getChromiumOptions());
  const captures = Object.entries(VARIANTS).map(async ([variant, variantOptions]) => {
    const options = { deviceScaleFactor: 2, ...variantOptions };
    await saveScreenshot(await openPreview(browser, options), variant, 'colonies-empty');
    const storedValues = buildSampleValues(options.now);
    const page = await openPreview(browser, { ...options, storedValues });
    await visitAllScreens(page, (screenName) => saveScreenshot(page, variant, screenName));
  });
  await Promise.all(captures);
  await browser.close();
  console.log(`Wrote screenshots/{${Object.keys(VARIANTS).join(',')}}`);
}

void captureScreenshots();
