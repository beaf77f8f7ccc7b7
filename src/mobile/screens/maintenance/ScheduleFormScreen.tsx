import type { ReactNode } from 'react';

export function ScheduleFormScreen(): ReactNode {
  return null;
}
