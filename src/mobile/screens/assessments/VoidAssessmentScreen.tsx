import type { ReactNode } from 'react';

export function VoidAssessmentScreen(): ReactNode {
  return null;
}
