import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout/Card';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../config/icons';
import { spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { useAppNavigation } from '../../navigation/routes';
import { TAB_ICONS } from '../../navigation/tab-icons';

const TILE_TABS = ['Map', 'Assets', 'Tasks'] as const;

interface TileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function Tile({ label, icon, onPress }: TileProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone="blue" />
        <AppText variant="link" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function HomeTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { events, selectedEvent } = useAccount();
  const event = selectedEvent ?? events[0];
  const canAnalyseEvents = useHasPermission('analyseEvents');
  return (
    <View style={styles.row}>
      {TILE_TABS.map(tabName => (
        <Tile
          key={tabName}
          label={t(`tabs.${tabName}`)}
          icon={TAB_ICONS[tabName].unselected}
          onPress={() => navigation.navigate('Tabs', { screen: tabName })}
        />
      ))}
      {canAnalyseEvents && event && (
        <Tile
          label={t('analysis.title')}
          icon="chart-box-outline"
          onPress={() => navigation.navigate('Analysis', { eventId: event.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  card: {
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
