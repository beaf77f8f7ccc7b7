import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/actions';
import { useAppNavigation } from '../../navigation/routes';
import type { DraftEditor } from '../../services/drafts/draft-editor';
import { IconButton } from '../IconButton';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheetState } from '../sheets/useSheetState';

export function DiscardDraftButton({
  editor,
}: {
  editor: Pick<DraftEditor<unknown>, 'discardDraft'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheetState();
  const discardDraft = useAction(async () => {
    await editor.discardDraft();
    navigation.goBack();
  });
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('drafts.discard.action')}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        state={sheet}
        title={t('drafts.discard.title')}
        message={t('drafts.discard.message')}
        confirmLabel={t('drafts.discard.action')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onConfirm={discardDraft.mutate}
      />
    </>
  );
}
