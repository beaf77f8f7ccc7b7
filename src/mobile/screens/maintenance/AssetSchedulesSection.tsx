import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';

export function AssetSchedulesSection(_props: { asset: Asset }): ReactNode {
  return null;
}
