import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  sizes,
  spacing,
} from '../../config/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const EXIT_ICONS = { back: 'arrow-left', close: 'close' } as const;

/** Longer text wraps to many lines between the buttons, so a title gets a smaller font and a subtitle its own row. */
const MAX_INLINE_TEXT_LENGTH = 52;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The leading button: `close` for a form, and `none` for a tab, which also gets a larger title. */
  exit?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
  backgroundColor?: string;
}

export function ScreenHeader({
  title,
  subtitle = '',
  exit = 'back',
  trailing,
  backgroundColor = colors.primary,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleVariant =
    title.length > MAX_INLINE_TEXT_LENGTH ? 'label' : 'section';
  const isSubtitleInline = subtitle.length <= MAX_INLINE_TEXT_LENGTH;
  const subtitleText = subtitle !== '' && (
    <AppText
      variant="caption"
      color={colors.textOnDarkSecondary}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {subtitle}
    </AppText>
  );
  return (
    <View
      style={[
        styles.header,
        { backgroundColor, paddingTop: insets.top + spacing.md },
      ]}
    >
      <View style={styles.row}>
        {exit !== 'none' && (
          <IconButton
            icon={EXIT_ICONS[exit]}
            label={t(`common.${exit}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={exit === 'none' ? 'title' : titleVariant}
            color={colors.textOnDark}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {isSubtitleInline && subtitleText}
        </View>
        {trailing}
      </View>
      {!isSubtitleInline && (
        <View style={styles.subtitleRow}>{subtitleText}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md + spacing.xxs,
  },
  row: {
    minHeight: sizes.iconTile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  subtitleRow: { marginTop: -spacing.xs },
});
