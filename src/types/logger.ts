export interface Logger {
  /** `operation` is a constant name, such as `saveEntry`. It never holds the user's data. */
  logError(operation: string, cause: unknown): void;
}
