import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDraftButton } from '../../components/drafts/DiscardDraftButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAction } from '../../hooks/actions';
import { useOrphanedDraft } from '../../hooks/orphaned-drafts';
import { useAppNavigation } from '../../navigation/routes';
import type { AssessmentEditor } from '../../services/assessments/assessment-editor';

/** For a draft whose asset has left the replica. Once submitted and rejected, it can be moved to another asset. */
export function OrphanedDraftScreen({
  editor,
}: {
  editor: AssessmentEditor;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft, isComplete } = useOrphanedDraft(editor);
  const submitDraft = useAction(async () => {
    await editor.submitDraft();
    navigation.popTo('Tabs', { screen: 'Profile' });
  });
  return (
    <Screen>
      <ScreenHeader
        exit="close"
        title={t(`assessment.types.${draft.type}.label`)}
        trailing={<DiscardDraftButton editor={editor} />}
      />
      <ScrollBody>
        <EmptyState
          tone="yellow"
          icon="file-question-outline"
          title={t('assets.unknown')}
          message={t(
            isComplete
              ? 'drafts.orphaned.complete'
              : 'drafts.orphaned.incomplete',
          )}
          action={
            isComplete
              ? { label: t('assessment.save'), onPress: submitDraft.mutate }
              : undefined
          }
        />
      </ScrollBody>
    </Screen>
  );
}
