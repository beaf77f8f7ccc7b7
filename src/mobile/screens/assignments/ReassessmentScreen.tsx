import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/Notice';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useActiveEvents } from '../../hooks/account';
import { useAssetPages } from '../../hooks/assets';
import type { ScreenProps } from '../../navigation/routes';
import { REASSESSMENT_CRITERIA } from './assignment-criteria';
import { ReassessmentCard } from './ReassessmentCard';

export function ReassessmentScreen({
  navigation,
}: ScreenProps<'Reassessment'>): ReactNode {
  const { t } = useTranslation();
  const hasActiveEvent = useActiveEvents().length > 0;
  const assetsQuery = useAssetPages(REASSESSMENT_CRITERIA, null);
  return (
    <Screen>
      <ScreenHeader
        title={t('reassessment.title')}
        subtitle={t('reassessment.subtitle')}
      />
      <PagedList
        query={assetsQuery}
        hasSeparateCards
        hasFilterBar={false}
        renderRow={asset => <ReassessmentCard key={asset.id} asset={asset} />}
        notices={
          <>
            <SyncNotice concern="onlineWrite" />
            {!hasActiveEvent && (
              <Notice
                tone="yellow"
                icon="lock-outline"
                title={t('events.noneActive')}
                message={t('reassessment.needsEvent')}
                action={{
                  label: t('events.title'),
                  onPress: () => navigation.navigate('EventList'),
                }}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="home-search-outline"
            title={t('reassessment.empty.title')}
            message={t('reassessment.empty.message')}
          />
        }
      />
    </Screen>
  );
}
