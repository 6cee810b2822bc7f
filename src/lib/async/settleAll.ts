/** Like `Promise.all`, but waits for every promise before it rejects with the first error. */
export async function settleAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
