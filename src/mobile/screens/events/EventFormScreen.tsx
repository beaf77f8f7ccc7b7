import {
  EVENT_TYPES,
  eventFieldsSchema,
  type DisasterEvent,
} from '@standfast/domain';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ControlledChipField } from '../../components/forms/ControlledChipField';
import { ControlledDateField } from '../../components/forms/ControlledDateField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { FormField } from '../../components/forms/FormField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { SelectBox } from '../../components/forms/SelectBox';
import { EVENT_TYPE_ICONS } from '../../config/icons';
import {
  useEvent,
  useSelectEvent,
  useTerritoryCalendar,
} from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveRecord } from '../../hooks/online-writes';
import { formatCoordinates } from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { EarlierLessons } from './EarlierLessons';

export function EventFormScreen({
  navigation,
  route,
}: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, pickedCircle } = route.params;
  const event = useEvent(eventId);
  const { today } = useTerritoryCalendar();
  const saveEvent = useSaveRecord('events', event);
  const selectEvent = useSelectEvent();

  const { control, formState, handleSubmit, setValue } = useValidatedForm(
    eventFieldsSchema.refine(
      ({ startDate }) => startDate <= (event?.endDate ?? startDate),
      {
        path: ['startDate'],
        error: t('errors.start_after_end'),
      },
    ),
    event ?? { name: '', startDate: today, areaName: '', areaCircle: null },
  );
  const areaCircle = useWatch({ control, name: 'areaCircle' });
  const { type: eventType } = useWatch({ control });

  useEffect(() => {
    if (pickedCircle) {
      setValue('areaCircle', pickedCircle, { shouldDirty: true });
    }
  }, [pickedCircle, setValue]);

  function closeForm(savedEvent: DisasterEvent): void {
    if (!event) {
      selectEvent.mutate(savedEvent.id);
    }
    navigation.goBack();
  }

  return (
    <OnlineFormScreen
      title={t(event ? 'events.edit' : 'events.new')}
      submitLabel={t(event ? 'common.saveChanges' : 'events.create')}
      formState={formState}
      mutation={saveEvent}
      onSubmit={handleSubmit(fields => saveEvent.mutate(fields))}
      onSaved={closeForm}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('events.namePlaceholder')}
        autoCapitalize="words"
      />
      <ControlledChipField
        control={control}
        name="type"
        label={t('events.type')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`eventTypes.${value}`),
          icon: EVENT_TYPE_ICONS[value],
        }))}
      />
      {!event && eventType && (
        <EarlierLessons key={eventType} eventType={eventType} />
      )}
      <ControlledDateField
        control={control}
        name="startDate"
        label={t('events.startDate')}
      />
      <ControlledTextField
        control={control}
        name="areaName"
        label={t('events.areaName')}
        placeholder={t('events.areaPlaceholder')}
        autoCapitalize="words"
      />
      <FormField label={t('events.extent')}>
        <SelectBox
          label={t('events.extent')}
          icon="map-marker-radius-outline"
          value={
            areaCircle
              ? t('events.radius', { radiusKm: areaCircle.radiusKm })
              : t('events.wholeTerritory')
          }
          description={
            areaCircle
              ? t('events.centredOn', {
                  coordinates: formatCoordinates(areaCircle),
                })
              : t('events.drawCircle')
          }
          onPress={() =>
            navigation.navigate('AreaPicker', { initialCircle: areaCircle })
          }
        />
        {areaCircle && (
          <Button
            variant="secondary"
            label={t('events.useWholeTerritory')}
            onPress={() => setValue('areaCircle', null, { shouldDirty: true })}
          />
        )}
      </FormField>
    </OnlineFormScreen>
  );
}
