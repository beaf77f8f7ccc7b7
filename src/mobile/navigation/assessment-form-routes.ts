import type { AssessmentType } from '@standfast/domain';
import type { MainStackParams } from './routes';

export const ASSESSMENT_FORM_ROUTES = {
  rapid: 'RapidAssessment',
  detailed: 'DetailedAssessment',
} as const satisfies Record<AssessmentType, keyof MainStackParams>;
