import { sumRatingCounts } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { hasCriteria } from '../../components/filters/has-criteria';
import { Card } from '../../components/layout/Card';
import { TitleRow } from '../../components/layout/TitleRow';
import { QueryView } from '../../components/QueryView';
import { RatingDistribution } from '../../components/ratings/RatingDistribution';
import { TextButton } from '../../components/TextButton';
import { useRatingCounts, type AssetCriteria } from '../../hooks/assets';
import { useAppNavigation } from '../../navigation/routes';

export function MapLegend({
  criteria,
  onClear,
}: {
  criteria: AssetCriteria;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countsQuery = useRatingCounts(criteria);
  const isFiltered = hasCriteria(criteria);
  return (
    <QueryView query={countsQuery}>
      {counts =>
        sumRatingCounts(counts) === 0 ? (
          <Card>
            <TitleRow
              variant="row"
              title={t(isFiltered ? 'assets.noMatches' : 'assets.empty.title')}
            >
              {isFiltered && (
                <TextButton
                  label={t('common.clearFilters')}
                  onPress={onClear}
                />
              )}
            </TitleRow>
            {!isFiltered && (
              <AppText variant="caption">{t('assets.empty.message')}</AppText>
            )}
          </Card>
        ) : (
          <Card>
            <TitleRow
              variant="row"
              title={t('map.assetCount', { count: sumRatingCounts(counts) })}
            >
              <TextButton
                label={t('map.showAsList')}
                onPress={() => navigation.navigate('AssetList', { criteria })}
              />
            </TitleRow>
            <RatingDistribution
              counts={counts}
              onPressRating={rating =>
                navigation.navigate('AssetList', {
                  criteria: { ...criteria, ratings: [rating] },
                })
              }
            />
          </Card>
        )
      }
    </QueryView>
  );
}
