import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentred?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? colors.textSecondary : colors.text,
  isCentred = false,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      // Unlike `View`, `Text` ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color, textAlign: isCentred ? 'center' : undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
