import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout/Card';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../navigation/routes';
import { TAB_ICONS } from '../../navigation/TabBar';

const TILE_TABS = ['Map', 'Assets', 'Tasks'] as const;

export function HomeTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      {TILE_TABS.map(tabName => (
        <Touchable
          key={tabName}
          onPress={() => navigation.navigate('Tabs', { screen: tabName })}
          style={styles.tile}
        >
          <Card style={styles.card}>
            <IconTile icon={TAB_ICONS[tabName].unselected} tone="blue" />
            <AppText variant="link">{t(`tabs.${tabName}`)}</AppText>
          </Card>
        </Touchable>
      ))}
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
