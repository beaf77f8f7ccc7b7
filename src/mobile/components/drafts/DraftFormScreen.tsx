import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails } from '../../locales/formatters';
import type { DraftEditor } from '../../services/drafts/draft-editor';
import { ErrorNotice } from '../ErrorNotice';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormScreen } from '../forms/FormScreen';
import { DiscardDraftButton } from './DiscardDraftButton';
import { usePreventCloseDuringCapture } from './usePreventCloseDuringCapture';
import { useRemoveCoveredForm } from './useRemoveCoveredForm';

interface DraftFormScreenProps<Draft> {
  title: string;
  /** The name of the asset or task that the draft is about. */
  subject: string;
  editor: DraftEditor<Draft>;
  isCapturing: boolean;
  submitCount: number;
  footer: ReactNode;
}

/** A form that saves a draft as it is filled in, and so can be closed without confirmation. */
export function DraftFormScreen<Draft>({
  subject,
  editor,
  isCapturing,
  footer,
  children,
  ...formProps
}: PropsWithChildren<DraftFormScreenProps<Draft>>): ReactNode {
  const { t } = useTranslation();
  const autosaveStatus = useStore(editor.store, state => state.autosaveStatus);
  useRemoveCoveredForm(
    useStore(editor.store, state => state.isClosed ?? false),
  );
  usePreventCloseDuringCapture(isCapturing);
  const hasFailed = autosaveStatus === 'failed';
  return (
    <FormScreen
      {...formProps}
      subtitle={joinDetails(
        subject,
        autosaveStatus === 'saved' && t('drafts.savedInline'),
      )}
      trailing={
        autosaveStatus !== 'untouched' &&
        !isCapturing && <DiscardDraftButton editor={editor} />
      }
      footer={
        <>
          {hasFailed && (
            <ErrorNotice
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
