import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutSection } from '../../components/ShortcutSection';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';

export function EventRecordsSection({
  eventId,
}: {
  eventId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAnalyseEvents = useHasPermission('analyseEvents');
  return (
    <ShortcutSection
      title={t('events.records.title')}
      shortcuts={[
        {
          label: t('assessmentList.title'),
          description: t('events.records.assessments'),
          icon: 'clipboard-text-search-outline',
          onPress: () =>
            navigation.navigate('AssessmentList', { filter: { eventId } }),
        },
        canAnalyseEvents && {
          label: t('analysis.title'),
          description: t('events.records.analysis'),
          icon: 'chart-box-outline',
          onPress: () => navigation.navigate('Analysis', { eventId }),
        },
        canAnalyseEvents && {
          label: t('exports.title'),
          description: t('home.manage.exports'),
          icon: 'file-export-outline',
          onPress: () => navigation.navigate('Exports', { eventId }),
        },
      ]}
    />
  );
}
