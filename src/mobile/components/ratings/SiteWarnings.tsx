import type { Rating, Warnings } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HAZARD_ICONS } from '../../config/icons';
import { WrappingRow } from '../layout/WrappingRow';
import { Notice } from '../Notice';
import { Pill } from '../Pill';

export function SiteWarnings({
  hazards,
  restrictions,
  rating,
}: Warnings & { rating?: Rating | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hazards.length > 0 && (
        <WrappingRow>
          {hazards.map(hazard => (
            <Pill
              key={hazard}
              tone="red"
              icon={HAZARD_ICONS[hazard]}
              label={t(`hazards.${hazard}`)}
            />
          ))}
        </WrappingRow>
      )}
      {restrictions !== '' && (
        <Notice
          tone={rating === 'red' ? 'red' : 'yellow'}
          icon="sign-caution"
          title={t('assessment.entryRestrictions')}
          message={restrictions}
        />
      )}
    </>
  );
}
