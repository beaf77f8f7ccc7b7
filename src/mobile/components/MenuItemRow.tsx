import type { ReactNode } from 'react';
import type { IconName } from '../config/icons';
import type { Tone } from '../config/theme';
import type { Action } from './Button';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  tone?: Tone;
}

export function MenuItemRow({
  label,
  description,
  icon,
  tone,
  onPress,
}: MenuItem): ReactNode {
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
