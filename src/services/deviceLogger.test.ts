import { z } from 'zod/v3';

import { deviceLogger } from './deviceLogger';

function getLogText(cause) {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  deviceLogger.logError('saveEntry', cause);
  return consoleError.mock.lastCall.join();
}

test('logs the operation and each cause in the chain', () => {
  const cause = Object.assign(new Error('disk is full'), { code: 'SQLITE_FULL' });

  expect(getLogText(new Error('cannot write key "colonies"', { cause }))).toBe(
    'saveEntry failed: Error: cannot write key "colonies"\n  caused by Error: SQLITE_FULL: disk is full',
  );
});

test.each([
  ['JSON.parse', async () => JSON.parse('Secret note')],
  ['zod', async () => z.enum(['Founding']).parse('Secret note')],
])('omits the input that an error from %s quotes', async (_, parseInput) => {
  const cause = await parseInput().catch((error) => error);

  expect(getLogText(new Error('cannot read record', { cause }))).not.toContain('Secret');
});
