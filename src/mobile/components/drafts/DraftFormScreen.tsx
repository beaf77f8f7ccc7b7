import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails } from '../../locales/formatters';
import type { DraftEditor } from '../../services/drafts/draft-editor';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormScreen } from '../forms/FormScreen';
import { Notice } from '../Notice';
import { DiscardDraftButton } from './DiscardDraftButton';

interface DraftFormScreenProps<Draft> {
  title: string;
  /** The name of the asset or task that the draft is about. */
  subject: string;
  editor: DraftEditor<Draft>;
  submitCount: number;
  footer: ReactNode;
}

/** A notification can lead to a second form on the same editor. Closing that one removes this one. */
function useRemoveCoveredForm(isClosed: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (isClosed && !navigation.isFocused()) {
      navigation.dispatch(state => ({
        ...StackActions.pop(),
        source: key,
        target: state.key,
      }));
    }
  }, [isClosed, navigation, key]);
}

/** A form that saves a draft as it is filled in, and so can be closed without a question. */
export function DraftFormScreen<Draft>({
  subject,
  editor,
  footer,
  children,
  ...formProps
}: PropsWithChildren<DraftFormScreenProps<Draft>>): ReactNode {
  const { t } = useTranslation();
  const autosaveStatus = useStore(editor.store, state => state.autosaveStatus);
  useRemoveCoveredForm(
    useStore(editor.store, state => state.isClosed ?? false),
  );
  const hasFailed = autosaveStatus === 'failed';
  return (
    <FormScreen
      {...formProps}
      subtitle={joinDetails(
        subject,
        autosaveStatus === 'saved' && t('drafts.savedInline'),
      )}
      trailing={
        autosaveStatus !== 'untouched' && <DiscardDraftButton editor={editor} />
      }
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="red"
              icon="harddisk-remove"
              title={t('drafts.notSaved')}
              message={t('errors.device_error')}
            />
          )}
          {footer}
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedInput={hasFailed} />
    </FormScreen>
  );
}
