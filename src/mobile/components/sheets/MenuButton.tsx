import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import type { MenuItem } from '../MenuItemRow';
import { MenuSheet } from './MenuSheet';
import { useSheetState } from './useSheetState';

/** A header button that opens a sheet of secondary actions. */
export function MenuButton({
  title,
  items,
}: {
  title: string;
  items: MenuItem[];
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={sheet.openSheet}
      />
      <MenuSheet state={sheet} title={title} items={items} />
    </>
  );
}
