import type { Response } from 'express';
import type { CreateResult } from '../idempotency';

export function sendCreateResult(
  response: Response,
  { record, isCreated }: CreateResult<unknown>,
): void {
  response.status(isCreated ? 201 : 200).json(record);
}
