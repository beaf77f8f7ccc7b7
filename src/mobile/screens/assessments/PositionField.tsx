import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/forms/FormField';
import { LocationNotice } from '../../components/LocationNotice';
import type { CapturedPosition } from '../../database/assessment-drafts';
import { formatCoordinates } from '../../locales/formatters';
import { useDraftLocationRequest } from './useDraftLocationRequest';

interface PositionFieldProps {
  position: CapturedPosition | null;
  onChange: (position: CapturedPosition) => void;
}

/** Replaces the draft's position with a new GPS fix on request. */
export function PositionField({
  position,
  onChange,
}: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const locationRequest = useDraftLocationRequest(onChange);
  return (
    <FormField
      label={t('position.label')}
      hint={position ? formatCoordinates(position) : undefined}
    >
      <LocationNotice
        request={locationRequest}
        message={t('position.manualHint')}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('assessment.position.update')}
        isBusy={locationRequest.status === 'locating'}
        onPress={locationRequest.requestFix}
      />
    </FormField>
  );
}
