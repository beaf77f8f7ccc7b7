import type { ReactNode } from 'react';

export function AssetImportScreen(): ReactNode {
  return null;
}
