import type { Logger } from '~/services/services';

export class FakeLogger implements Logger {
  readonly errors: { operation: string; cause: unknown }[] = [];

  logError(operation: string, cause: unknown): void {
    this.errors.push({ operation, cause });
  }
}
