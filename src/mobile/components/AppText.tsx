import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type TextVariant } from '../config/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? colors.textSecondary : colors.text,
  isCentred = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color, textAlign: isCentred ? 'center' : undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
