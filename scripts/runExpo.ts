import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and throws when it fails. */
export function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
