import {
  BUILDING_ELEMENTS,
  detailedFindingsSchema,
  elementFindingSchema,
  findingsSchema,
  positionSchema,
  recommendedActionSchema,
  type BuildingElement,
} from '@standfast/domain';
import { z } from 'zod';
import type { AssessmentDraft } from '../../database/assessment-drafts';
import { parseCost } from './parse-cost';

/** Null marks an unused input. It is removed after validation, so an issue has the input's index. */
function createInputListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable())
    .transform(items => items.filter(item => item !== null));
}

const completeDraftSchema = findingsSchema.extend({
  position: positionSchema.extend({ accuracyMetres: z.number().nullable() }),
  elements: createInputListSchema(elementFindingSchema),
  estCost: detailedFindingsSchema.shape.estCost,
  recommendedActions: createInputListSchema(recommendedActionSchema),
});
export type ParsedDraft = z.infer<typeof completeDraftSchema>;

function hasElementInput(
  { elements, photos }: AssessmentDraft,
  element: BuildingElement,
): boolean {
  const { condition, note } = elements[element];
  return (
    condition !== null ||
    note.trim() !== '' ||
    photos.some(photo => photo.element === element)
  );
}

/** Succeeds when the draft can be submitted. `errorMap` words the issues. */
export function parseDraft(
  draft: AssessmentDraft,
  errorMap?: z.core.$ZodErrorMap,
): z.ZodSafeParseResult<ParsedDraft> {
  return completeDraftSchema.safeParse(
    {
      ...draft,
      elements: BUILDING_ELEMENTS.map(element =>
        hasElementInput(draft, element)
          ? { element, ...draft.elements[element] }
          : null,
      ),
      estCost: parseCost(draft.costText),
      recommendedActions: draft.recommendedActions.map(
        text => text.trim() || null,
      ),
    },
    { error: errorMap },
  );
}
