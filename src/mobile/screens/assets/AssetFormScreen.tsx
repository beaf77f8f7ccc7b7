import {
  assetFieldsSchema,
  isWithinBounds,
  positionSchema,
  type Asset,
  type Position,
} from '@standfast/domain';
import { useEffect, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { ControlledChipField } from '../../components/forms/ControlledChipField';
import { ControlledPickerField } from '../../components/forms/ControlledPickerField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import {
  listCategoryOptions,
  listCriticalityOptions,
} from '../../components/selection/option-lists';
import { useAccount } from '../../contexts/AccountContext';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveRecord } from '../../hooks/online-writes';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AssetPositionField } from './AssetPositionField';

function AssetForm({
  asset,
  pickedPosition,
}: {
  asset: Asset | null;
  pickedPosition?: Position;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { territory } = useAccount();
  const saveAsset = useSaveRecord('assets', asset);

  // The form has one field for both coordinates.
  const formSchema = assetFieldsSchema.omit({ lat: true, lng: true }).extend({
    position: positionSchema.refine(
      position => isWithinBounds(position, territory.bounds),
      t('errors.outside_territory'),
    ),
  });
  const { control, formState, handleSubmit, setValue } = useValidatedForm(
    formSchema,
    asset
      ? { ...asset, position: { lat: asset.lat, lng: asset.lng } }
      : { name: '', addressText: '' },
  );

  useEffect(() => {
    if (pickedPosition) {
      setValue('position', pickedPosition, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [pickedPosition, setValue]);

  return (
    <OnlineFormScreen
      title={t(asset ? 'assets.edit' : 'assets.add')}
      subtitle={asset?.code}
      submitLabel={t(asset ? 'common.saveChanges' : 'assets.save')}
      formState={formState}
      mutation={saveAsset}
      onSubmit={handleSubmit(({ position, ...fields }) =>
        saveAsset.mutate({ ...fields, ...position }),
      )}
      onSaved={({ id }) => navigation.popTo('AssetDetail', { assetId: id })}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <ControlledPickerField
        control={control}
        name="category"
        label={t('assets.category')}
        options={listCategoryOptions(t)}
      />
      <ControlledChipField
        control={control}
        name="criticality"
        label={t('assets.criticality')}
        options={listCriticalityOptions(t)}
      />
      <ControlledTextField
        control={control}
        name="addressText"
        label={t('assets.address')}
        hint={t('common.optional')}
        placeholder={t('assets.addressPlaceholder')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="position"
        render={({ field, fieldState }) => (
          <AssetPositionField
            position={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </OnlineFormScreen>
  );
}

export function AssetFormScreen({
  route,
}: ScreenProps<'AssetForm'>): ReactNode {
  const { assetId, pickedPosition } = route.params;
  if (assetId === undefined) {
    return <AssetForm asset={null} pickedPosition={pickedPosition} />;
  }
  return (
    <AssetLoader assetId={assetId}>
      {asset => <AssetForm asset={asset} pickedPosition={pickedPosition} />}
    </AssetLoader>
  );
}
