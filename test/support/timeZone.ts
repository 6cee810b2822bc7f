import { runInThisContext } from 'node:vm';

// Jest's sandbox has a copy of process.env, and only the real one changes the time zone.
const environment = runInThisContext('process.env');

export function runInTimeZone(timeZone, task) {
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return task();
  } finally {
    if (previousTimeZone === undefined) delete environment.TZ;
    else environment.TZ = previousTimeZone;
  }
}
