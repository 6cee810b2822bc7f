import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** CHROMIUM_PATH selects a browser that is not on PATH as `chromium`, such as Google Chrome. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
