import { hasErrorCode } from './cloudKitErrors';
import type { RecordResult } from './nativeCloudStore';

type SendRequest<Input> = (inputs: Input[]) => Promise<RecordResult[]>;

/** Halves a request that CloudKit rejects as too large, until it succeeds or has one record. */
async function sendWithinLimit<Input>(
  sendRequest: SendRequest<Input>,
  inputs: Input[],
): Promise<RecordResult[]> {
  try {
    return await sendRequest(inputs);
  } catch (error) {
    if (!hasErrorCode(error, 'limitExceeded') || inputs.length === 1) throw error;
    const middleIndex = Math.ceil(inputs.length / 2);
    return [
      ...(await sendWithinLimit(sendRequest, inputs.slice(0, middleIndex))),
      ...(await sendWithinLimit(sendRequest, inputs.slice(middleIndex))),
    ];
  }
}

/**
 * Returns a function whose calls in one tick share one request. Each call resolves to the json of
 * its own record or rejects with that record's error. Of two inputs with one id, the last is sent.
 */
export function createRecordBatcher<Input extends { id: string }>(
  sendRequest: SendRequest<Input>,
): (input: Input) => Promise<string> {
  const queuedInputs = new Map<string, Input>();
  let queuedRequest: Promise<Map<string, RecordResult>> | null = null;

  async function flushQueue(): Promise<Map<string, RecordResult>> {
    const inputs = [...queuedInputs.values()];
    queuedInputs.clear();
    queuedRequest = null;
    const results = await sendWithinLimit(sendRequest, inputs);
    return new Map(results.map((result) => [result.id, result]));
  }

  return async function enqueueInput(input: Input): Promise<string> {
    queuedInputs.set(input.id, input);
    queuedRequest ??= Promise.resolve().then(flushQueue);

    const result = (await queuedRequest).get(input.id);
    if (!result) throw new Error(`CloudKit returned no result for id "${input.id}"`);
    if (result.error) throw result.error;
    return result.json;
  };
}
