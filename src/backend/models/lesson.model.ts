export const LESSON_COLUMNS = [
  'id',
  'changeSequence',
  'eventId',
  'authorId',
  'category',
  'text',
  'createdAt',
] as const;
