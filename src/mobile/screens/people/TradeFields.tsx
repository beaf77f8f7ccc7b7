import { tradeSchema, type ContractorFields } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { useControlledField } from '../../components/forms/useControlledField';
import { IconButton } from '../../components/IconButton';
import { CheckboxChips } from '../../components/selection/CheckboxChips';
import {
  appendTrade,
  findTrade,
  type ContractorFormValues,
} from './contractor-form-schema';

export function TradeFields({
  control,
}: {
  control: Control<ContractorFormValues, unknown, ContractorFields>;
}): ReactNode {
  const { t } = useTranslation();
  const trades = useControlledField({ control, name: 'trades' });
  const otherTrade = useControlledField({ control, name: 'otherTrade' });
  // Kept in state, so that a chip stays in position when it is deselected.
  const [options, setOptions] = useState(() => [
    ...new Set([
      ...trades.value,
      ...t('contractors.trades.suggestions', { returnObjects: true }),
    ]),
  ]);

  function addOtherTrade(): void {
    const text = otherTrade.value.trim();
    const trade = findTrade(options, text) ?? text;
    setOptions(appendTrade(options, trade));
    trades.onChange(appendTrade(trades.value, trade));
    otherTrade.onChange('');
  }

  return (
    <>
      <FormField
        label={t('contractors.trades.title')}
        hint={t('common.optional')}
        error={trades.error}
      >
        <CheckboxChips
          options={options.map(trade => ({ value: trade, label: trade }))}
          selectedValues={trades.value}
          onChange={trades.onChange}
        />
      </FormField>
      <TextField
        label={t('contractors.trades.other')}
        placeholder={t('contractors.trades.otherPlaceholder')}
        value={otherTrade.value}
        error={otherTrade.error}
        maxLength={tradeSchema.maxLength ?? undefined}
        enterKeyHint="done"
        onChangeText={otherTrade.onChange}
        onSubmitEditing={addOtherTrade}
        trailing={
          otherTrade.value !== '' && (
            <IconButton
              variant="tinted"
              icon="plus"
              label={t('contractors.trades.add')}
              onPress={addOtherTrade}
            />
          )
        }
      />
    </>
  );
}
