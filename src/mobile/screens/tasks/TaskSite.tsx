import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AssetRatingPill } from '../../components/assets/AssetRatingPill';
import { AssetTile } from '../../components/assets/AssetTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { SiteWarnings } from '../../components/ratings/SiteWarnings';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useRecentFix } from '../../hooks/location';
import { formatOffset } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

/** Where the work is, and what to know before entering. */
export function TaskSite({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recentFix = useRecentFix();
  return (
    <>
      <ListCard>
        <ListRow
          title={asset.name}
          subtitle={asset.addressText || asset.code}
          leading={<AssetTile asset={asset} />}
          onPress={() => navigation.push('AssetDetail', { assetId: asset.id })}
        >
          <AssetRatingPill asset={asset} />
          {recentFix && (
            <AppText variant="caption">
              {formatOffset(t, recentFix, asset)}
            </AppText>
          )}
        </ListRow>
      </ListCard>
      <SiteWarnings
        rating={asset.latestRating}
        hazards={asset.hazards}
        restrictions={asset.restrictions}
      />
      <SyncNotice concern="staleRatings" />
    </>
  );
}
