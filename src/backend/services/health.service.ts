import { ApiError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { getGeneration } from '../models/generation.model';

export async function checkHealth({
  database,
  logger,
}: Dependencies): Promise<void> {
  try {
    await getGeneration(database);
  } catch (error) {
    logger.error({ err: error }, 'health check query failed');
    throw new ApiError('service_unavailable', 'the database is unavailable');
  }
}
