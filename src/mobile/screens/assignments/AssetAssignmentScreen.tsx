import type { ReactNode } from 'react';

export function AssetAssignmentScreen(): ReactNode {
  return null;
}
