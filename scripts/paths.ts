import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.join(__dirname, '..', ...segments);
}
