import type { AssessmentType, CalendarDate, Rating } from '@standfast/domain';

/** An omitted field or an empty list matches every assessment. */
export interface AssessmentFilter {
  eventId?: string;
  ratings?: Rating[];
  types?: AssessmentType[];
  assessorIds?: string[];
  /** The territory's date of capture. */
  date?: CalendarDate;
}
