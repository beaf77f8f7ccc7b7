import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuItemRow';
import type { AssessmentEntry } from '../../database/assessments';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';

/** Null when the user cannot void the assessment, or the server does not have it yet. */
export function useVoidMenuItem({
  id,
  assetId,
  voidedAt,
  syncStatus,
}: AssessmentEntry): MenuItem | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canVoidAssessments = useHasPermission('voidAssessments');
  if (!canVoidAssessments || voidedAt !== null || syncStatus !== 'replicated') {
    return null;
  }
  return {
    icon: 'cancel',
    tone: 'red',
    label: t('voiding.action'),
    description: t('voiding.actionHint'),
    onPress: () =>
      navigation.navigate('VoidAssessment', { assetId, assessmentId: id }),
  };
}
