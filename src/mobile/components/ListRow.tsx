import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { WrappingRow } from './layout/WrappingRow';
import {
  getSelectionProps,
  SelectionIndicator,
  type Selection,
} from './selection/SelectionIndicator';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a checkbox, in place of `onPress`. */
  selection?: Selection;
}

/** `children` are pills, shown under the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  selection,
  children,
}: PropsWithChildren<ListRowProps>): ReactNode {
  const hasPills = Children.toArray(children).length > 0;
  const rowStyle = [styles.row, hasPills && styles.topAligned];
  const indicator = selection ? (
    <SelectionIndicator role="checkbox" isSelected={selection.isSelected} />
  ) : (
    onPress && <Chevron />
  );
  // A row with pills has its indicator beside the title, so that the lines below get the full width.
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="row" style={styles.text}>
            {title}
          </AppText>
          {hasPills && trailing === undefined && indicator}
        </View>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {hasPills && <WrappingRow style={styles.pills}>{children}</WrappingRow>}
      </View>
      {trailing ?? (!hasPills && indicator)}
    </>
  );
  const pressProps = getSelectionProps(selection) ?? (onPress && { onPress });
  return pressProps ? (
    <Touchable {...pressProps} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  pills: { marginTop: spacing.xs + spacing.xxs, gap: spacing.xs + spacing.xxs },
});
