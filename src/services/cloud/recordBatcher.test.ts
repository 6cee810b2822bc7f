import { createRecordBatcher } from './recordBatcher';
import { createNativeError } from '../../../dev/fakes/FakeCloudAccount';

const sendRequest = jest.fn();
let enqueueInput;

function createRecordResult(id, error = null) {
  return { id, json: error ? '' : `{"id":"${id}"}`, error };
}

function enqueueIds(ids: string[]): Promise<string>[] {
  return ids.map((id) => enqueueInput({ id }));
}

function listRequestedIds(): string[][] {
  return sendRequest.mock.calls.map(([inputs]) => inputs.map(({ id }) => id));
}

beforeEach(() => {
  sendRequest.mockReset();
  sendRequest.mockImplementation(async (inputs) => inputs.map(({ id }) => createRecordResult(id)));
  enqueueInput = createRecordBatcher(sendRequest);
});

describe('createRecordBatcher', () => {
  test('matches results to calls by id', async () => {
    sendRequest.mockResolvedValue([createRecordResult('b'), createRecordResult('a')]);
    expect(await Promise.all(enqueueIds(['a', 'b']))).toEqual(['{"id":"a"}', '{"id":"b"}']);
  });

  test('sends a later call while an earlier request is pending', async () => {
    sendRequest.mockReturnValueOnce(new Promise(() => {}));
    void enqueueInput({ id: 'a' });
    await Promise.resolve();
    await enqueueInput({ id: 'b' });
    expect(listRequestedIds()).toEqual([['a'], ['b']]);
  });

  test('sends only the last input of an id', async () => {
    await Promise.all(['v1', 'v2'].map((version) => enqueueInput({ id: 'a', version })));
    expect(sendRequest.mock.calls).toEqual([[[{ id: 'a', version: 'v2' }]]]);
  });

  test('rejects only the call whose record failed', async () => {
    const error = createNativeError('quotaExceeded');
    sendRequest.mockResolvedValue([createRecordResult('a', error), createRecordResult('b')]);
    expect(await Promise.allSettled(enqueueIds(['a', 'b']))).toEqual([
      { status: 'rejected', reason: error },
      { status: 'fulfilled', value: '{"id":"b"}' },
    ]);
  });

  test('rejects every call of a failed request', async () => {
    const rejection = { status: 'rejected', reason: createNativeError('networkFailure') };
    sendRequest.mockRejectedValueOnce(rejection.reason);
    expect(await Promise.allSettled(enqueueIds(['a', 'b']))).toEqual([rejection, rejection]);
  });

  test('rejects a call that has no result', async () => {
    sendRequest.mockResolvedValue([]);
    await expect(enqueueInput({ id: 'a' })).rejects.toThrow('no result for id "a"');
  });

  test('halves a request on each limitExceeded', async () => {
    const error = createNativeError('limitExceeded');
    sendRequest.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await Promise.all(enqueueIds(['a', 'b', 'c']));
    expect(listRequestedIds()).toEqual([['a', 'b', 'c'], ['a', 'b'], ['a'], ['b'], ['c']]);
  });

  test('rejects when a single record exceeds the limit', async () => {
    const error = createNativeError('limitExceeded');
    sendRequest.mockRejectedValue(error);
    await expect(enqueueInput({ id: 'a' })).rejects.toBe(error);
  });
});
