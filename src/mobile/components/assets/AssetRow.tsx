import type { Position } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS, RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import type { RatedAsset } from '../../database/assets';
import { useHasDraft } from '../../hooks/assessments';
import { useUncheckedEvent } from '../../hooks/assets';
import { formatOffset, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { RatingPill } from '../ratings/RatingPill';

/** An address ends with its suburb or community: "14 Trower Road, Malak". */
function getLocality(addressText: string): string | undefined {
  return addressText.split(',').at(-1)?.trim();
}

interface AssetRowProps {
  asset: RatedAsset;
  /** Shows the distance from this position in place of the locality. */
  origin: Position | null;
}

export function AssetRow({ asset, origin }: AssetRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uncheckedEvent = useUncheckedEvent(asset);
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
      leading={
        <IconTile
          icon={CATEGORY_ICONS[asset.category]}
          tone={uncheckedEvent ? 'grey' : RATING_TONES[asset.rating]}
        />
      }
      onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
    >
      {uncheckedEvent ? (
        <Pill
          tone="grey"
          icon={RATING_ICONS.unassessed}
          label={t('assets.notCheckedSince', {
            eventName: uncheckedEvent.name,
          })}
        />
      ) : (
        <RatingPill rating={asset.rating} />
      )}
      {asset.criticality === 'critical' && (
        <Pill tone="blue" icon="star" label={t('criticalities.critical')} />
      )}
      {hasDraft && (
        <Pill tone="violet" icon="pencil" label={t('drafts.saved')} />
      )}
    </ListRow>
  );
}
