export interface CrashReporter {
  /** Implementations must drop `error.message`, which can contain health data. */
  report(error: unknown): void;
}
