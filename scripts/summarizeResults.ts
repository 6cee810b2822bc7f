// Sums the pass and fail counts of the reports that .ci/run writes to test-results/.
import { readJson, readText } from './content/readContent';

interface ResultCounts {
  passed: number;
  failed: number;
}

function readJestCounts(): ResultCounts {
  const results = readJson<Record<string, number>>('test-results/jest.json');
  return {
    passed: results.numPassedTests,
    failed: results.numFailedTests + results.numRuntimeErrorTestSuites,
  };
}

function readPlaywrightCounts(): ResultCounts {
  const { stats, errors } = readJson<{ stats: Record<string, number>; errors: unknown[] }>(
    'test-results/browser.json',
  );
  return { passed: stats.expected, failed: stats.unexpected + errors.length };
}

function readTapCounts(suiteName: string): ResultCounts {
  const report = readText(`test-results/${suiteName}.tap`);
  const readCount = (label: string): number =>
    Number(report.match(new RegExp(`^# ${label} (\\d+)$`, 'm'))?.[1]);
  return { passed: readCount('pass'), failed: readCount('fail') + readCount('cancelled') };
}

const counts = [
  readJestCounts(),
  readPlaywrightCounts(),
  readTapCounts('native'),
  readTapCounts('bundles'),
];
const passedCount = counts.reduce((total, { passed }) => total + passed, 0);
const failedCount = counts.reduce((total, { failed }) => total + failed, 0);
console.log(`${passedCount} passed, ${failedCount} failed`);
