import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AssessmentRow } from '../../components/assessments/AssessmentRow';
import { IconButton } from '../../components/IconButton';
import type { MenuItem } from '../../components/MenuItemRow';
import { spacing } from '../../config/theme';
import type { ListedAssessment } from '../../database/assessments';
import { useVoidMenuItem } from './useVoidMenuItem';

export interface RowMenu {
  title: string;
  item: MenuItem;
}

/** The menu button is a sibling of the row, because a screen reader cannot reach a nested button. */
export function ListedAssessmentRow({
  assessment,
  onOpenMenu,
}: {
  assessment: ListedAssessment;
  onOpenMenu: (menu: RowMenu) => void;
}): ReactNode {
  const { t } = useTranslation();
  const voidMenuItem = useVoidMenuItem(assessment);
  const { assetName } = assessment;

  if (!voidMenuItem) {
    return <AssessmentRow assessment={assessment} assetName={assetName} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <AssessmentRow
          assessment={assessment}
          assetName={assetName}
          hasChevron={false}
        />
      </View>
      <View style={styles.menu}>
        <IconButton
          variant="plain"
          icon="dots-vertical"
          label={t('assessmentList.actionsFor', { assetName })}
          onPress={() => onOpenMenu({ title: assetName, item: voidMenuItem })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  menu: { marginTop: spacing.xxs, marginRight: -spacing.md },
});
