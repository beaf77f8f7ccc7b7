import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { spacing } from '../../config/theme';
import type { ImportForm } from './useImportForm';

export function RegisterNameField({
  control,
  earlierNames,
}: {
  control: ImportForm['control'];
  earlierNames: string[];
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'registerName',
  });
  return (
    <View style={styles.field}>
      <TextField
        label={t('assetImport.register.label')}
        value={value}
        onChangeText={onChange}
        error={error}
        autoCorrect={false}
        trailing={
          earlierNames.length > 0 && (
            <IconButton
              variant="plain"
              icon="history"
              label={t('assetImport.register.earlier')}
              onPress={sheet.openSheet}
            />
          )
        }
      />
      <AppText variant="caption">{t('assetImport.register.hint')}</AppText>
      <OptionSheet
        state={sheet}
        title={t('assetImport.register.earlier')}
        options={earlierNames.map(name => ({ value: name, label: name }))}
        selectedValue={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
