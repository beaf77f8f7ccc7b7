import { sql, type RawBuilder } from 'kysely';

/** The points at which a yellow or red asset waits for a coordinator. */
export type RecoveryStage = 'needsTask' | 'readyToReassess';

/** Reads the table alias `asset`. */
export function buildRecoveryCondition(
  stage: RecoveryStage,
): RawBuilder<boolean> {
  const isDamaged = sql`asset.latest_rating in ('yellow', 'red')`;
  const isRepaired = sql`coalesce(asset.repair_verified_at > asset.rated_at, false)`;
  switch (stage) {
    case 'needsTask':
      return sql`${isDamaged} and not asset.has_open_repair and not ${isRepaired}`;
    case 'readyToReassess':
      return sql`${isDamaged} and not asset.has_open_event_task and ${isRepaired}`;
  }
}
