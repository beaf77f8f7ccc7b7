import type { ReactNode } from 'react';

export function ExportsScreen(): ReactNode {
  return null;
}
