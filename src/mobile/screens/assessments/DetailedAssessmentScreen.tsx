import type { ReactNode } from 'react';

export function DetailedAssessmentScreen(): ReactNode {
  return null;
}
