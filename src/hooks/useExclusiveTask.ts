import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task`, or does nothing while an earlier one is running. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables its control.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    updateIsRunning(true);
    await task().finally(() => updateIsRunning(false));
  }

  return { isRunning, runTask };
}
