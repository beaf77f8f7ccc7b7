import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { colors, iconSizes } from '../../../src/mobile/config/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

export function PanelIcon({ name }: { name: IconName }): ReactElement {
  return (
    <span className="panel-icon" aria-hidden>
      <MaterialDesignIcons
        name={name}
        size={iconSizes.md}
        color={colors.primaryDark}
      />
    </span>
  );
}
