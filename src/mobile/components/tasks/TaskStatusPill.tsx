import type { TaskStatus } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_STATUS_TONES } from '../../config/theme';
import { Pill } from '../Pill';

export function TaskStatusPill({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`taskStatuses.${status}`)}
      tone={TASK_STATUS_TONES[status]}
      icon={status === 'verified' ? 'check-decagram' : undefined}
    />
  );
}
