import type { Position } from '@standfast/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RatedAsset } from '../../database/assets';
import { useHasDraft } from '../../hooks/assessments';
import { formatOffset, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import type { Selection } from '../selection/SelectionIndicator';
import { AssetRatingPill } from './AssetRatingPill';
import { AssetTile } from './AssetTile';

/** An address ends with its suburb or community: "14 Trower Road, Malak". */
function getLocality(addressText: string): string | undefined {
  return addressText.split(',').at(-1)?.trim();
}

interface AssetRowProps {
  asset: RatedAsset;
  /** Shows the distance from this position in place of the locality. */
  origin: Position | null;
  /** Defaults to opening the asset. */
  onPress?: () => void;
  selection?: Selection;
}

/** `children` are further pills. */
export function AssetRow({
  asset,
  origin,
  onPress,
  selection,
  children,
}: PropsWithChildren<AssetRowProps>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useHasDraft(asset.id);
  return (
    <ListRow
      title={asset.name}
      subtitle={joinDetails(
        asset.code,
        t(`categories.${asset.category}`),
        origin
          ? formatOffset(t, origin, asset)
          : getLocality(asset.addressText),
      )}
      leading={<AssetTile asset={asset} />}
      selection={selection}
      onPress={
        onPress ??
        (() => navigation.navigate('AssetDetail', { assetId: asset.id }))
      }
    >
      <AssetRatingPill asset={asset} />
      {asset.criticality === 'critical' && (
        <Pill tone="blue" icon="star" label={t('criticalities.critical')} />
      )}
      {hasDraft && (
        <Pill tone="violet" icon="pencil" label={t('drafts.saved')} />
      )}
      {children}
      {asset.openTaskCount > 0 && (
        <AppText variant="caption">
          {t('tasks.openTaskCount', { count: asset.openTaskCount })}
        </AppText>
      )}
    </ListRow>
  );
}
