import { isContractorRole, type Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { AssetStatusBanner } from '../../components/assets/AssetStatusBanner';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { useAssetCount } from '../../hooks/assets';
import { useRecentFix } from '../../hooks/location';
import {
  formatCoordinates,
  formatOffset,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AssetAssignmentCard } from '../assignments/AssetAssignmentCard';
import { AssetSchedulesSection } from '../maintenance/AssetSchedulesSection';
import { AssessmentActions } from './AssessmentActions';
import { AssetHistory } from './AssetHistory';
import { AssetMenu } from './AssetMenu';
import { AssetTasksSection } from './AssetTasksSection';

function AssetDetail({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recentFix = useRecentFix();
  const canManageAssets = useHasPermission('manageAssets');
  const canCreateAssessments = useHasPermission('createAssessments');
  const isGovernmentUser = !isContractorRole(useAccount().user.role);
  const isReadyToReassess =
    useAssetCount({ assetIds: [asset.id], recoveryStage: 'readyToReassess' }) >
    0;
  const category = t(`categories.${asset.category}`);

  return (
    <Screen>
      <ScreenHeader
        title={asset.name}
        subtitle={joinDetails(
          asset.code,
          category,
          asset.criticality === 'critical' && t('criticalities.critical'),
        )}
        trailing={canManageAssets && <AssetMenu asset={asset} />}
      />
      <SyncingScrollBody>
        {asset.archived && (
          <Notice
            tone="blue"
            icon="archive-outline"
            title={t('assets.archived')}
            message={t('assets.archivedMessage')}
          />
        )}
        <AssetStatusBanner asset={asset} />
        <SiteWarnings
          rating={asset.latestRating}
          hazards={asset.hazards}
          restrictions={asset.restrictions}
        />
        <SyncNotice concern="staleRatings" />
        {isGovernmentUser && isReadyToReassess && (
          <Notice
            tone="violet"
            icon="home-search-outline"
            title={t('reassessment.title')}
            message={t('reassessment.notice')}
          />
        )}
        <ListCard>
          <ListRow
            title={asset.addressText || t('assets.noAddress')}
            subtitle={
              recentFix
                ? formatOffset(t, recentFix, asset)
                : t('assets.showOnMap')
            }
            leading={<IconTile icon="map-marker-outline" tone="blue" />}
            onPress={() =>
              navigation.navigate('AssetLocation', { assetId: asset.id })
            }
          />
        </ListCard>
        <AssetAssignmentCard asset={asset} />
        <AssetTasksSection asset={asset} />
        {isGovernmentUser && <AssetHistory assetId={asset.id} />}
        {isGovernmentUser && <AssetSchedulesSection asset={asset} />}
        <Section title={t('common.details')}>
          <ListCard>
            <DetailRow label={t('assets.category')} value={category} />
            <DetailRow
              label={t('assets.criticality')}
              value={t(`criticalities.${asset.criticality}`)}
            />
            <DetailRow
              label={t('position.coordinates')}
              value={formatCoordinates(asset)}
            />
            {asset.externalId !== null && (
              <DetailRow
                label={t('assets.externalId')}
                value={asset.externalId}
              />
            )}
          </ListCard>
        </Section>
      </SyncingScrollBody>
      {canCreateAssessments && <AssessmentActions asset={asset} />}
    </Screen>
  );
}

export function AssetDetailScreen({
  route,
}: ScreenProps<'AssetDetail'>): ReactNode {
  return (
    <AssetLoader assetId={route.params.assetId}>
      {asset => <AssetDetail asset={asset} />}
    </AssetLoader>
  );
}
