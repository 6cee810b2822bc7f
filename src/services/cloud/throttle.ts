import { waitForDuration } from '~/lib/async/waitForDuration';

import { getRetryDelayMs, isThrottleError } from './cloudKitErrors';

const MAX_ATTEMPT_COUNT = 3;

type SendRequest = <T>(request: () => Promise<T>) => Promise<T>;

/** Returns a function that repeats a throttled request, and delays all requests until then. */
export function createThrottledSender(): SendRequest {
  let throttleEndTime = 0;

  return async function sendRequest(request) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      while (performance.now() < throttleEndTime) {
        await waitForDuration(throttleEndTime - performance.now());
      }
      try {
        return await request();
      } catch (error) {
        if (!isThrottleError(error)) throw error;
        throttleEndTime = Math.max(throttleEndTime, performance.now() + getRetryDelayMs(error));
        if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
