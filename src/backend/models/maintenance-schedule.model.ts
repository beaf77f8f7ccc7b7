export const SCHEDULE_COLUMNS = [
  'id',
  'changeSequence',
  'assetId',
  'title',
  'intervalMonths',
  'nextDue',
  'contractorId',
  'active',
] as const;
