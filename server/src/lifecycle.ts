import { ConfigError } from './config.js';

/** Runs an entry point. On failure it sets exit code 1; a `ConfigError` prints as one line. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exitCode = 1;
  });
}

/**
 * Resolves on the first SIGINT or SIGTERM. The listeners stay registered, because npm forwards a
 * signal that the process group already received, and the duplicate must not abort the cleanup.
 */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
