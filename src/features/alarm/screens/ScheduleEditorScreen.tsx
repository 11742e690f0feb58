import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  alarmActionSchema,
  alarmScheduleSchema,
} from '../../../../contracts/alarm';
import { RowGroup } from '../../../shared/components/Card';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCloseScreen } from '../../../shared/hooks/useAppNavigation';
import { useClosingCallable } from '../../../shared/hooks/useCallable';
import { useServices } from '../../../shared/hooks/useEnvironment';
import type { AlarmSite } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatTime } from '../../../shared/utils/formatters';
import { generateId } from '../../../shared/utils/ids';
import { useSchedules } from '../api/sites';
import { SiteGate } from '../components/SiteGate';
import { WeekdayPicker } from '../components/Weekdays';
import { useSaveSchedule } from '../hooks/useSaveSchedule';
import { ACTION_STYLES, getTimeZoneCity } from '../utils/siteDisplay';

/** The picker takes a Date. No time zone changed its clocks on this day. */
const PICKER_DATE = '2024-01-15';

function ScheduleEditor({
  site,
  scheduleId,
}: {
  site: AlarmSite;
  scheduleId?: string;
}) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const stored = useSchedules(site.id).data?.find(
    ({ id }) => id === scheduleId,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(alarmScheduleSchema),
    defaultValues: stored ?? {
      id: generateId(),
      action: alarmActionSchema.enum.arm,
      time: '22:00',
      weekdays: [1, 2, 3, 4, 5],
      enabled: true,
    },
  });
  const actionField = useController({ control, name: 'action' }).field;
  const timeField = useController({ control, name: 'time' }).field;
  const enabledField = useController({ control, name: 'enabled' }).field;
  const { field: weekdaysField, fieldState: weekdaysState } = useController({
    control,
    name: 'weekdays',
  });
  const { saveSchedule, pinSheet, request } = useSaveSchedule(
    site,
    useCloseScreen(),
  );
  const deleteSchedule = useClosingCallable('deleteAlarmSchedule');

  return (
    <Screen
      title={t(scheduleId ? 'schedules.edit' : 'schedules.new')}
      footer={
        <SubmitButton
          label={t('common.save')}
          request={request}
          onPress={handleSubmit(saveSchedule)}
        />
      }
    >
      <Section title={t('schedules.action')}>
        <OptionGroup
          label={t('schedules.action')}
          options={alarmActionSchema.options.map(value => ({
            value,
            label: t(`alarm.actions.${value}`),
            icon: ACTION_STYLES[value].icon,
          }))}
          selectedValue={actionField.value}
          onChange={actionField.onChange}
        />
      </Section>
      <Section title={t('schedules.days')}>
        <WeekdayPicker
          weekdays={weekdaysField.value}
          onChange={weekdaysField.onChange}
        />
        <FieldMessage
          error={weekdaysState.invalid && t('schedules.dayRequired')}
        />
      </Section>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={t('schedules.time')}
          trailing={
            <DateTimeInput
              mode="time"
              label={t('schedules.time')}
              value={parseISO(`${PICKER_DATE}T${timeField.value}`)}
              onChange={date => timeField.onChange(formatTime(date))}
            />
          }
        />
        <SwitchRow
          icon="repeat"
          title={t('schedules.enabled')}
          isOn={enabledField.value}
          onChange={enabledField.onChange}
        />
      </RowGroup>
      <FieldMessage
        hint={t('schedules.timeZoneHint', { city: getTimeZoneCity(site) })}
      />
      {stored && (
        <ConfirmButton
          icon="trash-can-outline"
          label={t('common.delete')}
          title={t('schedules.deleteTitle', { time: stored.time })}
          message={t('schedules.deleteMessage')}
          confirmLabel={t('schedules.delete')}
          request={deleteSchedule}
          onConfirm={() =>
            deleteSchedule.mutate({ siteId: site.id, scheduleId: stored.id })
          }
        />
      )}
      {pinSheet}
      <DiscardGuard
        isDirty={formState.isDirty}
        requests={[request, deleteSchedule]}
      />
    </Screen>
  );
}

export function ScheduleEditorScreen({ route }: ScreenProps<'ScheduleEditor'>) {
  const { siteId, scheduleId } = route.params;
  return (
    <SiteGate siteId={siteId}>
      {site => <ScheduleEditor site={site} scheduleId={scheduleId} />}
    </SiteGate>
  );
}
