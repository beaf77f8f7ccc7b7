import type { User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { useAssessorProgress, useAssessors } from '../../hooks/assignments';
import { joinDetails } from '../../locales/formatters';

interface AssessorSheetProps {
  state: SheetState;
  eventId: string;
  /** Offers to withdraw the assignments, for which `onSelect` receives null. */
  canWithdraw: boolean;
  onSelect: (assessor: User | null) => void;
}

export function AssessorSheet({
  state,
  eventId,
  canWithdraw,
  onSelect,
}: AssessorSheetProps): ReactNode {
  const { t } = useTranslation();
  const assessors = useAssessors();
  const { data: progressList = [] } = useAssessorProgress(eventId);

  function describeAssessor({ id, role, hasJoined }: User): string {
    const progress = progressList.find(({ assessorId }) => assessorId === id);
    return joinDetails(
      t(`roles.${role}`),
      t('assignments.remaining', { count: progress?.remainingCount ?? 0 }),
      !hasJoined && t('assignments.notJoined'),
    );
  }

  return (
    <OptionSheet
      state={state}
      title={t('assignments.chooseAssessor')}
      action={
        canWithdraw
          ? {
              label: t('assignments.withdraw'),
              onPress: () => state.closeAndRun(() => onSelect(null)),
            }
          : undefined
      }
      options={assessors.map(assessor => ({
        value: assessor.id,
        label: assessor.displayName,
        description: describeAssessor(assessor),
        icon: 'clipboard-account-outline',
        tone: 'blue',
      }))}
      selectedValue={undefined}
      onSelect={assessorId =>
        onSelect(assessors.find(({ id }) => id === assessorId) ?? null)
      }
    >
      {assessors.length === 0 && (
        <Notice
          tone="blue"
          icon="account-plus-outline"
          title={t('assignments.noAssessors.title')}
          message={t('assignments.noAssessors.message')}
        />
      )}
    </OptionSheet>
  );
}
