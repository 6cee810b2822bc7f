import { test as baseTest, expect } from '@playwright/test';

import { openPreview } from '../../scripts/preview/preview';

/** Adds `openApp(previewOptions)`. An uncaught error in the app fails the test. */
export const test = baseTest.extend({
  openApp: async ({ browser }, provideFixture) => {
    let page;
    await provideFixture(async (options) => (page = await openPreview(browser, options)));
    expect(await page.pageErrors()).toEqual([]);
    await page.close();
  },
});
