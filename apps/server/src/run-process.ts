export interface Closable {
  close: () => Promise<void>;
}

/** Starts a service, closes it on SIGINT or SIGTERM, and exits with the message of a failed start. */
export async function runProcess(start: () => Promise<Closable>): Promise<void> {
  let service: Closable;
  try {
    service = await start();
  } catch (error) {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await service.close();
  process.exit(0);
}
