import type {
  AssessmentType,
  BuildingElement,
  Condition,
  DamageLevel,
  Hazard,
  Position,
  Rating,
  Timestamp,
  Warnings,
} from '@standfast/domain';
import type { LocalPhoto } from './photos';
import type { AssessmentPayload } from './queue-item';
import type { LocalDatabase } from './tables';

export interface CapturedPosition extends Position {
  /** Null for a position entered by hand. */
  accuracyMetres: number | null;
}

export interface ElementDraft {
  condition: Condition | null;
  note: string;
}

/** The phone's time, and the asset in its replica, when the assessor chose a rating. */
export type Observation = Pick<
  AssessmentPayload,
  'capturedAt' | 'previousRatedAt' | 'assetSequence'
>;

export interface AssessmentDraft {
  /** Becomes the id of the assessment, so saving a draft twice queues it once. */
  id: string;
  assetId: string;
  type: AssessmentType;
  eventId: string;
  rating: Rating | null;
  /**
   * Dates the assessment, so that an old draft cannot replace a rating made since.
   * When it is null, the assessment is dated at submission.
   */
  observation: Observation | null;
  damageLevel: DamageLevel | null;
  hazards: Hazard[];
  restrictions: string;
  note: string;
  position: CapturedPosition | null;
  photos: LocalPhoto[];
  elements: Record<BuildingElement, ElementDraft>;
  /** The estimated cost as typed, which may not be a valid amount. */
  costText: string;
  /** The text of each input, including the blank ones. */
  recommendedActions: string[];
  /** The asset's hazards and restrictions that the assessor has been shown. */
  knownWarnings: Warnings;
}

export interface DraftTarget extends Pick<
  AssessmentDraft,
  'assetId' | 'eventId'
> {
  /** Defaults to `rapid`. */
  type?: AssessmentType;
}

export async function upsertDraft(
  database: LocalDatabase,
  draft: AssessmentDraft,
  now: Date,
): Promise<void> {
  const columns = {
    content: JSON.stringify(draft),
    updated_at: now.toISOString(),
  };
  await database
    .insertInto('assessment_drafts')
    .values({
      id: draft.id,
      asset_id: draft.assetId,
      type: draft.type,
      ...columns,
    })
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function findDraft(
  database: LocalDatabase,
  { assetId, type }: Pick<AssessmentDraft, 'assetId' | 'type'>,
): Promise<AssessmentDraft | null> {
  const row = await database
    .selectFrom('assessment_drafts')
    .select('content')
    .where('asset_id', '=', assetId)
    .where('type', '=', type)
    .executeTakeFirst();
  return row ? (JSON.parse(row.content) as AssessmentDraft) : null;
}

export interface DraftSummary {
  draft: AssessmentDraft;
  assetName: string | null;
  updatedAt: Timestamp;
}

/** Most recently edited first. */
export async function listAssessmentDrafts(
  database: LocalDatabase,
): Promise<DraftSummary[]> {
  const rows = await database
    .selectFrom('assessment_drafts')
    .leftJoin('assets', 'assets.id', 'asset_id')
    .select(['content', 'assets.name', 'updated_at'])
    .orderBy('updated_at', 'desc')
    .execute();
  return rows.map(row => ({
    draft: JSON.parse(row.content) as AssessmentDraft,
    assetName: row.name,
    updatedAt: row.updated_at,
  }));
}

export async function deleteDraft(
  database: LocalDatabase,
  draftId: string,
): Promise<void> {
  await database
    .deleteFrom('assessment_drafts')
    .where('id', '=', draftId)
    .execute();
}
