import {
  addDays,
  getStartOfDate,
  type AssessmentType,
  type CalendarDate,
  type Rating,
} from '@standfast/domain';
import { sql, type RawBuilder } from 'kysely';
import { joinConditions } from './conditions';
import { UNSENT_STATUSES } from './queue-item';

/** An omitted field or an empty list matches every assessment. */
export interface AssessmentFilter {
  eventId?: string;
  assetId?: string;
  ratings?: Rating[];
  types?: AssessmentType[];
  assessorIds?: string[];
  /** The territory's date of capture. As in the analysis, it matches no voided or unsent assessment. */
  date?: CalendarDate;
}

/** Reads the table alias `assessment`, which has the replica's columns and `sync_status`. */
export function buildAssessmentCondition(
  { eventId, assetId, ratings, types, assessorIds, date }: AssessmentFilter,
  utcOffsetMinutes: number,
): RawBuilder<boolean> {
  return joinConditions([
    eventId && sql`assessment.event_id = ${eventId}`,
    assetId && sql`assessment.asset_id = ${assetId}`,
    ratings?.length && sql`assessment.rating in (${sql.join(ratings)})`,
    types?.length && sql`assessment.type in (${sql.join(types)})`,
    assessorIds?.length &&
      sql`assessment.assessor_id in (${sql.join(assessorIds)})`,
    date &&
      sql`assessment.captured_at >= ${getStartOfDate(date, utcOffsetMinutes)}
        and assessment.captured_at < ${getStartOfDate(addDays(date, 1), utcOffsetMinutes)}
        and assessment.voided_at is null
        and assessment.sync_status not in (${sql.join(UNSENT_STATUSES)})`,
  ]);
}
