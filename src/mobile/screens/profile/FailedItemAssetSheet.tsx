import {
  getDistanceMetres,
  isFarFromAsset,
  type Position,
} from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { OptionList } from '../../components/selection/OptionList';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { CATEGORY_ICONS } from '../../config/icons';
import { colors } from '../../config/theme';
import { useAssetPages } from '../../hooks/assets';
import { formatDistance, joinDetails } from '../../locales/formatters';

interface FailedItemAssetSheetProps {
  state: SheetState;
  /** Where the assessment was made. Only the assets near it are offered. */
  position: Position;
  onSelect: (assetId: string) => void;
}

export function FailedItemAssetSheet({
  state,
  position,
  onSelect,
}: FailedItemAssetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = useAssetPages({}, position);
  const nearbyAssets = data?.filter(asset => !isFarFromAsset(position, asset));
  const [assetId, setAssetId] = useState<string | null>(null);

  return (
    <Sheet state={state} title={t('failedItem.moveToAsset.action')}>
      <QueryView query={{ data: nearbyAssets, isError, refetch }}>
        {assets =>
          assets.length === 0 ? (
            <EmptyState
              tone="grey"
              icon="map-marker-question-outline"
              title={t('failedItem.moveToAsset.empty.title')}
              message={t('failedItem.moveToAsset.empty.message')}
            />
          ) : (
            <>
              <AppText color={colors.textSecondary}>
                {t('failedItem.moveToAsset.help')}
              </AppText>
              <OptionList
                role="radio"
                options={assets.map(asset => ({
                  value: asset.id,
                  label: asset.name,
                  description: joinDetails(
                    asset.code,
                    formatDistance(getDistanceMetres(position, asset)),
                  ),
                  icon: CATEGORY_ICONS[asset.category],
                }))}
                selectedValues={assetId === null ? [] : [assetId]}
                onPress={setAssetId}
              />
              {assetId !== null && (
                <Button
                  label={t('failedItem.moveToAsset.confirm')}
                  onPress={() => state.closeAndRun(() => onSelect(assetId))}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
