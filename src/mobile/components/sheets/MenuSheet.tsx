import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuItemRow, type MenuItem } from '../MenuItemRow';
import { Sheet, type SheetProps } from './Sheet';

export function MenuSheet({
  items,
  ...sheetProps
}: SheetProps & { items: MenuItem[] }): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(item => (
          <MenuItemRow
            key={item.label}
            {...item}
            onPress={() => sheetProps.state.closeAndRun(item.onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}
