import { useTranslation } from 'react-i18next';
import type { Shortcut } from '../../components/ShortcutSection';
import { usePendingReviewSummary } from '../../hooks/recommendations';
import { useAppNavigation } from '../../navigation/routes';

export function useRecommendationsShortcut(): Shortcut {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = usePendingReviewSummary();
  return (
    summary !== undefined && {
      icon: 'clipboard-list-outline',
      tone: 'blue',
      label: t('recommendations.shortcut'),
      description: summary,
      onPress: () => navigation.navigate('Recommendations'),
    }
  );
}
