import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { t } from '~/i18n';

import { resolveProjectPath } from '../paths';
import { runExpo } from '../runExpo';

// No server listens on this URL: Playwright fulfills each request from the exported files.
const PREVIEW_URL = 'http://localhost/';

export interface PreviewOptions extends BrowserContextOptions {
  storedValues?: [key: string, value: string][];
  /** Starts the page's clock at this time. */
  now?: Date;
}

/** Exports the dev entry for the browser to dev/dist. */
export function buildPreview(): void {
  runExpo(['export', '--platform', 'web'], resolveProjectPath('dev'));
}

async function waitForLaunch(page: Page): Promise<void> {
  await page.getByRole('tablist').waitFor();
  await page.getByRole('img', { name: t('common.appName') }).waitFor({ state: 'detached' });
}

/** Opens the output of `buildPreview` in a new, phone-sized browser context. */
export async function openPreview(
  browser: Browser,
  { storedValues = [], now, ...contextOptions }: PreviewOptions = {},
): Promise<Page> {
  const localStorage = storedValues.map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
    ...contextOptions,
  });
  await page.route(`${PREVIEW_URL}**`, (route) => {
    const filePath = decodeURIComponent(new URL(route.request().url()).pathname.slice(1));
    return route.fulfill({ path: resolveProjectPath('dev/dist', filePath || 'index.html') });
  });
  if (now) await page.clock.setSystemTime(now);
  await page.goto(PREVIEW_URL);
  await waitForLaunch(page);
  return page;
}
