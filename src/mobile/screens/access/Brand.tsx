import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../config/theme';

const LOGO_SIZE = 80;

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <View style={styles.logo}>
        <Icon name="shield-home" color={colors.primary} size="xxl" />
      </View>
      <AppText variant="figure" color={colors.textOnDark}>
        {t('app.name')}
      </AppText>
      <AppText color={colors.border} isCentred>
        {t('app.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xxs },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
});
