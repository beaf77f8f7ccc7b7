import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../config/icons';
import type { Tone } from '../../config/theme';
import type { Action } from '../Button';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';
import { useSheetState } from './useSheetState';

export interface MenuItem extends Action {
  icon: IconName;
  description?: string;
  tone?: Tone;
}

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
      <Sheet state={sheet} title={title}>
        <View>
          {items.map(({ label, description, icon, tone, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => sheet.closeAndRun(onPress)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
