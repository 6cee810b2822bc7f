export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`operation exceeded timeoutMs (${timeoutMs})`);
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
