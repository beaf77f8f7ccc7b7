import { OPEN_TASK_STATUSES, type Contractor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuItemRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuButton } from '../../components/sheets/MenuButton';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useSetActive } from '../../hooks/online-writes';
import { useTaskCount } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';
import { OpenTasksSheet } from './OpenTasksSheet';

export function ContractorMenu({
  contractor: { id, name, active },
}: {
  contractor: Contractor;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setActive = useSetActive('contractors', id);
  const openTaskFilter = { contractorIds: [id], statuses: OPEN_TASK_STATUSES };
  const { data: openCount = 0 } = useTaskCount(openTaskFilter);
  const disableSheet = useSheetState();
  const openTasksSheet = useSheetState();

  const editItem: MenuItem = {
    label: t('contractors.edit'),
    icon: 'pencil-outline',
    tone: 'blue',
    onPress: () => navigation.navigate('ContractorForm', { contractorId: id }),
  };
  const disableItem: MenuItem = {
    label: t('contractors.disable.action'),
    icon: 'cancel',
    tone: 'red',
    onPress: openCount > 0 ? openTasksSheet.openSheet : disableSheet.openSheet,
  };

  return (
    <>
      <MenuButton
        title={name}
        items={active ? [editItem, disableItem] : [editItem]}
      />
      <ConfirmSheet
        state={disableSheet}
        title={t('contractors.disable.title')}
        message={t('contractors.disable.message', { name })}
        confirmLabel={t('contractors.disable.action')}
        isDestructive
        onConfirm={() => setActive.mutate(false)}
      />
      <OpenTasksSheet
        state={openTasksSheet}
        contractorName={name}
        filter={openTaskFilter}
        openCount={openCount}
      />
    </>
  );
}
