import { sumRatingCounts } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '../../components/CountCard';
import { colors, tones } from '../../config/theme';
import { useRatingCounts } from '../../hooks/assets';
import { useQueueEntries } from '../../hooks/sync';
import { useAppNavigation } from '../../navigation/routes';

export function HomeCounts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: counts } = useRatingCounts({});
  const { data: queueEntries } = useQueueEntries();
  return (
    <CountCard
      items={[
        {
          label: t('home.inRegister'),
          count: counts && sumRatingCounts(counts),
          onPress: () => navigation.navigate('AssetList', { criteria: {} }),
        },
        {
          label: t('home.unsafeNow'),
          count: counts?.red,
          alertColor: colors.danger,
          onPress: () =>
            navigation.navigate('AssetList', {
              criteria: { ratings: ['red'] },
            }),
        },
        {
          label: t('home.unsynced'),
          count: queueEntries?.length,
          alertColor: tones.yellow.onTint,
          onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
        },
      ]}
    />
  );
}
