import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheetState } from '../sheets/useSheetState';

/** Asks before the screen closes, by any button or gesture, while it has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheetState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    setBlockedAction(data.action);
    sheet.openSheet();
  });

  return (
    blockedAction && (
      <ConfirmSheet
        state={sheet}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
      />
    )
  );
}
