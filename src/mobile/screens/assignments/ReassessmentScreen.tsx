import type { ReactNode } from 'react';

export function ReassessmentScreen(): ReactNode {
  return null;
}
