import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  maintenanceItemSchema,
  MAX_MAINTENANCE_TITLE_LENGTH,
} from '../../../../contracts/maintenance';
import { RowGroup } from '../../../shared/components/Card';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { TextField } from '../../../shared/components/TextField';
import { useClosingCallable } from '../../../shared/hooks/useCallable';
import { useServices } from '../../../shared/hooks/useEnvironment';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  RouteParams,
  ScreenProps,
} from '../../../shared/types/navigation';
import { generateId } from '../../../shared/utils/ids';
import { parseKilometers } from '../../../shared/utils/parseKilometers';
import { VehicleGate } from '../../vehicles/components/VehicleGate';
import { useMaintenanceItems } from '../api/maintenanceItems';
import { formatCalendarDate } from '../utils/itemStatus';

const DEFAULT_DUE_IN_DAYS = 180;

const formSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    dueDate: z.string().nullable(),
    dueKm: z.string().trim(),
  })
  .transform((values): z.input<typeof maintenanceItemSchema> => ({
    ...values,
    dueKm: values.dueKm ? Math.round(parseKilometers(values.dueKm)) : null,
  }))
  .pipe(maintenanceItemSchema);

function MaintenanceEditor({
  vehicleId,
  itemId,
  odometerKm,
}: RouteParams['MaintenanceEditor'] & { odometerKm: number }) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { formatNumber, formatKilometers } = useFormatters();
  const stored = useMaintenanceItems(vehicleId).data?.find(
    ({ id }) => id === itemId,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      id: itemId ?? generateId(),
      title: stored?.title ?? '',
      dueDate: stored?.dueDate ?? null,
      dueKm: stored?.dueKm ? formatNumber(stored.dueKm) : '',
    },
  });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'dueDate',
  });
  const saveItem = useClosingCallable('saveMaintenanceItem');
  const deleteItem = useClosingCallable('deleteMaintenanceItem');

  return (
    <Screen
      title={t(itemId ? 'maintenance.edit' : 'maintenance.new')}
      footer={
        <SubmitButton
          label={t('common.save')}
          request={saveItem}
          onPress={handleSubmit(item => saveItem.mutate({ vehicleId, item }))}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('maintenance.task')}
        placeholder={t('maintenance.taskPlaceholder')}
        invalidMessage={t('maintenance.taskInvalid')}
        maxLength={MAX_MAINTENANCE_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="dueKm"
        label={t('maintenance.dueKm')}
        hint={t('maintenance.dueKmHint', {
          distance: formatKilometers(Math.floor(odometerKm)),
        })}
        invalidMessage={t('vehicles.form.odometerInvalid')}
        icon="counter"
        keyboardType="number-pad"
      />
      <RowGroup>
        <SwitchRow
          icon="calendar"
          title={t('maintenance.byDate')}
          isOn={dateField.value !== null}
          onChange={isOn =>
            dateField.onChange(
              isOn
                ? formatCalendarDate(addDays(Date.now(), DEFAULT_DUE_IN_DAYS))
                : null,
            )
          }
        />
        {dateField.value !== null && (
          <ListRow
            title={t('maintenance.dueDate')}
            trailing={
              <DateTimeInput
                mode="date"
                label={t('maintenance.dueDate')}
                value={parseISO(dateField.value)}
                onChange={date => dateField.onChange(formatCalendarDate(date))}
              />
            }
          />
        )}
      </RowGroup>
      <FieldMessage
        error={dateState.invalid && t('maintenance.dueValueRequired')}
        hint={t('maintenance.reminderHint')}
      />
      {stored && (
        <ConfirmButton
          icon="trash-can-outline"
          label={t('common.delete')}
          title={t('common.deleteTitle', { name: stored.title })}
          message={t('maintenance.deleteMessage')}
          confirmLabel={t('maintenance.delete')}
          request={deleteItem}
          onConfirm={() => deleteItem.mutate({ vehicleId, itemId: stored.id })}
        />
      )}
      <DiscardGuard
        isDirty={formState.isDirty}
        requests={[saveItem, deleteItem]}
      />
    </Screen>
  );
}

export function MaintenanceEditorScreen({
  route,
}: ScreenProps<'MaintenanceEditor'>) {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {({ odometerKm }) => (
        <MaintenanceEditor {...route.params} odometerKm={odometerKm} />
      )}
    </VehicleGate>
  );
}
