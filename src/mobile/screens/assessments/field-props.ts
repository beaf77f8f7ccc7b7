import type { AssessmentDraft } from '../../database/assessment-drafts';
import type { DraftErrors } from '../../hooks/assessment-editor';
import type { PhotoCapture } from '../../hooks/photos';

export interface DraftFieldProps {
  draft: AssessmentDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<AssessmentDraft>) => void;
}

export interface AssessmentFieldsProps extends DraftFieldProps {
  capture: PhotoCapture;
  onRemovePhoto: (photoId: string) => void;
}
