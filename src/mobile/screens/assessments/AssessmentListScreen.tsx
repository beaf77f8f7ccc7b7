import type { ReactNode } from 'react';

export function AssessmentListScreen(): ReactNode {
  return null;
}
