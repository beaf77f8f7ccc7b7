import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_image: 400,
  invalid_encoding: 400,
  invalid_quotes: 400,
  invalid_workbook: 400,
  invalid_credentials: 401,
  invalid_invite: 401,
  invalid_token: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  task_conflict: 409,
  cursor_generation_changed: 410,
  cursor_scope_changed: 410,
  body_too_large: 413,
  file_too_large: 413,
  photo_too_large: 413,
  too_many_rows: 413,
  workbook_too_large: 413,
  action_has_task: 422,
  assessment_voided: 422,
  asset_archived: 422,
  comment_required: 422,
  contractor_disabled: 422,
  contractor_has_open_tasks: 422,
  contractor_required: 422,
  decline_reason_too_short: 422,
  email_in_use: 422,
  event_closed: 422,
  event_not_active: 422,
  id_in_use: 422,
  invalid_assessor: 422,
  invalid_assignee: 422,
  invalid_transition: 422,
  last_admin: 422,
  no_coordinate_columns: 422,
  no_data_rows: 422,
  no_header_row: 422,
  no_name_column: 422,
  outside_territory: 422,
  photo_limit_reached: 422,
  photo_required: 422,
  start_after_end: 422,
  task_closed: 422,
  wrong_password: 422,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Technical messages by field path, such as `areaCircle.radiusKm`. */
export type FieldErrors = Record<string, string>;

export const errorResponseSchema = z.object({
  error: z.object({
    // Not an enum: a newer server can return a code that this build does not know.
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
