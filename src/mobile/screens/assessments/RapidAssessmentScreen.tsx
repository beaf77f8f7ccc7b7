import { MAX_ASSESSMENT_PHOTO_COUNTS } from '@standfast/domain';
import type { ReactNode } from 'react';
import { PhotoField } from '../../components/photos/PhotoField';
import type { ScreenProps } from '../../navigation/routes';
import { AssessmentFormScreen } from './AssessmentFormScreen';
import type { AssessmentFieldsProps } from './field-props';
import { FindingsFields } from './FindingsFields';
import { NoteField } from './NoteField';

function RapidFields({
  capture,
  onRemovePhoto,
  ...fieldProps
}: AssessmentFieldsProps): ReactNode {
  return (
    <>
      <FindingsFields {...fieldProps} />
      <PhotoField
        photos={fieldProps.draft.photos}
        maxCount={MAX_ASSESSMENT_PHOTO_COUNTS.rapid}
        capture={capture}
        onRemove={onRemovePhoto}
      />
      <NoteField {...fieldProps} />
    </>
  );
}

export function RapidAssessmentScreen({
  route,
}: ScreenProps<'RapidAssessment'>): ReactNode {
  return (
    <AssessmentFormScreen
      type="rapid"
      params={route.params}
      Fields={RapidFields}
    />
  );
}
