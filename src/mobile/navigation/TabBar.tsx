import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../config/theme';
import type { TabParams } from './routes';
import { TAB_ICONS } from './tab-icons';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? colors.primaryDark : colors.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tabName)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon
                name={
                  TAB_ICONS[tabName][isSelected ? 'selected' : 'unselected']
                }
                color={color}
              />
            </View>
            <AppText
              variant="badge"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`tabs.${tabName}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
});
