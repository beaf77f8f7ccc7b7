import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import { Chip } from '../selection/Chip';

/** Toggles "Assigned to me". On a list that was opened for another assessor, it names them. */
export function AssessorFilterChip({
  assessorId,
  onChange,
}: {
  assessorId: string | undefined;
  onChange: (assessorId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const canAssess = useHasPermission('createAssessments');
  const name = useUserName(assessorId ?? null);
  const isSelected = assessorId !== undefined;
  if (!canAssess && !isSelected) {
    return null;
  }
  return (
    <Chip
      role="checkbox"
      icon="account-outline"
      label={
        isSelected && assessorId !== user.id
          ? name
          : t('assignments.assignedToMe')
      }
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? undefined : user.id)}
    />
  );
}
