import type { Asset, MaintenanceSchedule } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Notice } from '../../components/Notice';
import { useValidatedForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local-queries';
import { useSaveRecord } from '../../hooks/online-writes';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { DefaultContractorField } from './DefaultContractorField';
import { IntervalField } from './IntervalField';
import { NextDueField } from './NextDueField';
import {
  formatDateInput,
  scheduleFormSchema,
  type ScheduleFormValues,
} from './schedule-form-schema';
import { ScheduleStatusCard } from './ScheduleStatusCard';
import { UpcomingDueDates } from './UpcomingDueDates';

function getInitialValues(
  schedule: MaintenanceSchedule | null,
): ScheduleFormValues {
  return schedule
    ? {
        title: schedule.title,
        intervalMonths: String(schedule.intervalMonths),
        nextDue: formatDateInput(schedule.nextDue),
        contractorId: schedule.contractorId,
      }
    : { title: '', intervalMonths: '', nextDue: '', contractorId: null };
}

function ScheduleForm({
  asset,
  schedule,
}: {
  asset: Asset;
  schedule: MaintenanceSchedule | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveSchedule = useSaveRecord('maintenanceSchedules', schedule);
  const { control, formState, handleSubmit } = useValidatedForm(
    scheduleFormSchema,
    getInitialValues(schedule),
  );

  return (
    <OnlineFormScreen
      title={t(schedule ? 'schedules.edit' : 'schedules.new')}
      subtitle={asset.name}
      submitLabel={t(schedule ? 'common.saveChanges' : 'schedules.create')}
      formState={formState}
      mutation={saveSchedule}
      onSubmit={handleSubmit(fields =>
        saveSchedule.mutate({ ...fields, assetId: asset.id }),
      )}
      onSaved={({ title }) => {
        Toast.show({
          type: 'success',
          text1: t('schedules.saved'),
          text2: title,
        });
        navigation.goBack();
      }}
    >
      {asset.archived ? (
        <Notice
          tone="yellow"
          icon="archive-outline"
          title={t('schedules.archived.title')}
          message={t('schedules.archived.message')}
        />
      ) : (
        schedule && <ScheduleStatusCard schedule={schedule} />
      )}
      <ControlledTextField
        control={control}
        name="title"
        label={t('tasks.title')}
        placeholder={t('schedules.titlePlaceholder')}
      />
      <IntervalField control={control} />
      <NextDueField control={control} />
      <DefaultContractorField control={control} />
      <UpcomingDueDates control={control} schedule={schedule} />
    </OnlineFormScreen>
  );
}

function ExistingScheduleForm({
  asset,
  scheduleId,
}: {
  asset: Asset;
  scheduleId: string;
}): ReactNode {
  const { t } = useTranslation();
  const scheduleQuery = useRecord('maintenanceSchedules', scheduleId);
  return (
    <RecordLoader title={t('schedules.edit')} query={scheduleQuery}>
      {schedule => <ScheduleForm asset={asset} schedule={schedule} />}
    </RecordLoader>
  );
}

export function ScheduleFormScreen({
  route,
}: ScreenProps<'ScheduleForm'>): ReactNode {
  const { assetId, scheduleId } = route.params;
  return (
    <AssetLoader assetId={assetId}>
      {asset =>
        scheduleId === undefined ? (
          <ScheduleForm asset={asset} schedule={null} />
        ) : (
          <ExistingScheduleForm asset={asset} scheduleId={scheduleId} />
        )
      }
    </AssetLoader>
  );
}
