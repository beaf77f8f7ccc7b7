import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/layout/ListCard';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../config/theme';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

/** Shows the first few rows, and more on request: a file can have thousands. */
export function ExpandingList<Row>({
  rows,
  renderRow,
}: {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListCard>
      {rows.slice(0, visibleCount).map(renderRow)}
      {rows.length > visibleCount && (
        <View style={styles.footer}>
          <TextButton
            label={t('assetImport.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg },
});
