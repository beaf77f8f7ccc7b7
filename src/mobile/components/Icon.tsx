import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { IconName } from '../config/icons';
import { iconSizes } from '../config/theme';

interface IconProps {
  name: IconName;
  color: string;
  size?: keyof typeof iconSizes;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 'md' }: IconProps): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={color}
      size={iconSizes[size]}
    />
  );
}
