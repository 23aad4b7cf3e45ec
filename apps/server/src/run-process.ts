/** How long a closing service waits for its active requests or jobs. */
export const DRAIN_TIMEOUT_MS = 20_000;
const EXIT_TIMEOUT_MS = DRAIN_TIMEOUT_MS + 5000;

export interface Closable {
  close: () => Promise<void>;
}

/** Starts a service, closes it on SIGINT or SIGTERM, and exits with the message of a failed start. */
export async function runProcess(start: () => Promise<Closable>): Promise<void> {
  const service = await Promise.resolve().then(start).catch(exitWithError);
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  setTimeout(exitWithError, EXIT_TIMEOUT_MS, `Shutdown exceeded ${EXIT_TIMEOUT_MS} ms.`);
  await service.close();
  process.exit(0);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
