export const ASSIGNMENT_COLUMNS = [
  'id',
  'changeSequence',
  'eventId',
  'assetId',
  'assessorId',
  'assignedBy',
  'assignedAt',
] as const;
