import type { AssessmentType, Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useEvent } from '../../hooks/account';
import { useDraftTypes } from '../../hooks/assessments';
import { useOpenAssignments } from '../../hooks/assignments';
import { ASSESSMENT_FORM_ROUTES } from '../../navigation/assessment-form-routes';
import { useAppNavigation } from '../../navigation/routes';

const BUTTONS = [
  { type: 'detailed', variant: 'secondary' },
  { type: 'rapid', variant: 'primary' },
] as const;

export function AssessmentActions({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, selectedEvent } = useAccount();
  // Only an assessment under the assignment's event completes it.
  const ownAssignments = useOpenAssignments(asset.id).filter(
    ({ assessorId }) => assessorId === user.id,
  );
  const assignment =
    ownAssignments.find(({ eventId }) => eventId === selectedEvent?.id) ??
    ownAssignments[0];
  const event = useEvent(assignment?.eventId) ?? selectedEvent;
  const draftTypes = useDraftTypes(asset.id);

  function getDisabledReason(): string | null {
    if (asset.archived) {
      return t('assets.cannotAssess.archived');
    }
    if (!event) {
      return t('assets.cannotAssess.noEvent');
    }
    return event.status === 'closed'
      ? t('assets.cannotAssess.eventClosed', { eventName: event.name })
      : null;
  }

  function openForm(type: AssessmentType): void {
    if (event) {
      navigation.navigate(ASSESSMENT_FORM_ROUTES[type], {
        assetId: asset.id,
        eventId: event.id,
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
      <ButtonRow>
        {BUTTONS.map(({ type, variant }) => (
          <Button
            key={type}
            variant={variant}
            label={t(
              draftTypes.includes(type)
                ? `drafts.continue.${type}`
                : `assessment.types.${type}.label`,
            )}
            isDisabled={disabledReason !== null}
            onPress={() => openForm(type)}
            style={styles.button}
          />
        ))}
      </ButtonRow>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
