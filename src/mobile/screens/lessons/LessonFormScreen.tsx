import type { ReactNode } from 'react';

export function LessonFormScreen(): ReactNode {
  return null;
}
