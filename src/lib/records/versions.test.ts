import * as fc from 'fast-check';

import { createVersion, mergeByVersion } from './versions';

test('createVersion supersedes a version from the future by 1 ms', () => {
  const { updatedAt } = createVersion({ updatedAt: '2999-01-01T00:00:00.000Z', revision: 'a' });

  expect(updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test('mergeByVersion is commutative, also for equal timestamps', () => {
  const record = fc.record({
    updatedAt: fc.constantFrom('2026-01-01T00:00:00.000Z', '2026-01-02T00:00:00.000Z'),
    revision: fc.string(),
  });

  fc.assert(
    fc.property(record, record, (first, second) => {
      expect(mergeByVersion([first], [second], () => 'key')).toEqual(
        mergeByVersion([second], [first], () => 'key'),
      );
    }),
    { seed: 1 },
  );
});
