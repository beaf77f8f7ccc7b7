import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useAccount } from '../../contexts/AccountContext';
import { useHasDraft } from '../../hooks/assessments';
import { useAppNavigation } from '../../navigation/routes';

export function AssessmentActions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selectedEvent } = useAccount();
  const hasDraft = useHasDraft(asset.id);

  function getDisabledReason(): string | null {
    if (asset.archived) {
      return t('assets.cannotAssess.archived');
    }
    if (!selectedEvent) {
      return t('assets.cannotAssess.noEvent');
    }
    return selectedEvent.status === 'closed'
      ? t('assets.cannotAssess.eventClosed', { eventName: selectedEvent.name })
      : null;
  }

  function openForm(): void {
    if (selectedEvent) {
      navigation.navigate('RapidAssessment', {
        assetId: asset.id,
        eventId: selectedEvent.id,
      });
    }
  }

  const disabledReason = getDisabledReason();
  return (
    <ScreenFooter>
      {disabledReason !== null && (
        <AppText variant="caption" isCentred>
          {disabledReason}
        </AppText>
      )}
      <Button
        icon={hasDraft ? 'pencil-outline' : 'clipboard-edit-outline'}
        label={t(
          hasDraft ? 'drafts.continue.rapid' : 'assessment.types.rapid.label',
        )}
        isDisabled={disabledReason !== null}
        onPress={openForm}
      />
    </ScreenFooter>
  );
}
