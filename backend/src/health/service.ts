import type { ServiceContext } from '../context';
import { RequestError } from '../errors';

export async function checkDatabase({ pool, log }: ServiceContext): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    log.warn({ err: error }, 'health check failed');
    throw new RequestError(503, 'database_unreachable', 'the database does not answer');
  }
}
