import type { ReactNode } from 'react';

export function ScheduleListScreen(): ReactNode {
  return null;
}
