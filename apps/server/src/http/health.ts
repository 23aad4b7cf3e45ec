import type { Dependencies } from '../dependencies.js';
import { ApiError } from './errors.js';

/** Audio storage is not checked: during its outage, everything but audio still works. */
export async function checkHealth({ dataSource, logger }: Dependencies): Promise<{ status: 'ok' }> {
  try {
    await dataSource.query('SELECT 1');
  } catch (error) {
    logger.warn({ err: error }, 'health check failed');
    throw new ApiError(503, 'database_unavailable', 'the database is unreachable');
  }
  return { status: 'ok' };
}
