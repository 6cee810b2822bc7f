export interface Logger {
  /** `operation` is a constant name, such as `saveEntry`. It never contains user data. */
  logError(operation: string, cause: unknown): void;
}
