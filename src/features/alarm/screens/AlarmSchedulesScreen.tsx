import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { Row } from '../../../shared/components/Layout';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { Toggle } from '../../../shared/components/SwitchRow';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useIsOnline } from '../../../shared/hooks/useEnvironment';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { AlarmSchedule, AlarmSite } from '../../../shared/types/documents';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useSchedules } from '../api/sites';
import { SiteGate } from '../components/SiteGate';
import { WeekdaySummary } from '../components/Weekdays';
import { useSaveSchedule } from '../hooks/useSaveSchedule';
import { ACTION_STYLES, getTimeZoneCity } from '../utils/siteDisplay';

function ScheduleCard({
  site,
  schedule,
}: {
  site: AlarmSite;
  schedule: AlarmSchedule;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { describeError } = useErrorText();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { saveSchedule, pinSheet, request } = useSaveSchedule(site);
  const { id, time, action, weekdays, enabled, nextRunAt } = schedule;
  const actionLabel = t(`alarm.actions.${action}`);
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('ScheduleEditor', {
            siteId: site.id,
            scheduleId: id,
          })
        }
        style={styles.summary}
      >
        <Row gap="md">
          <AppText variant="title" color={enabled ? 'primary' : 'secondary'}>
            {time}
          </AppText>
          <Chip {...ACTION_STYLES[action]} label={actionLabel} />
        </Row>
        <WeekdaySummary weekdays={weekdays} />
        <FieldMessage
          error={request.error && describeError(request.error)}
          hint={
            nextRunAt
              ? t(`schedules.next.${action}`, {
                  time: formatDayAndTime(nextRunAt),
                })
              : t('schedules.paused')
          }
        />
      </Touchable>
      <View style={styles.toggle}>
        <Toggle
          label={`${actionLabel} ${time}`}
          isOn={enabled}
          disabled={!isOnline || request.isPending}
          onChange={isOn =>
            saveSchedule({ id, time, action, weekdays, enabled: isOn })
          }
        />
      </View>
      {pinSheet}
    </Card>
  );
}

export function AlarmSchedulesScreen({
  route,
  navigation,
}: ScreenProps<'AlarmSchedules'>) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const result = useSchedules(siteId);
  return (
    <SiteGate siteId={siteId}>
      {site => (
        <Screen
          title={t('schedules.title')}
          footer={
            <SubmitButton
              variant="outline"
              icon="plus"
              label={t('schedules.new')}
              onPress={() => navigation.navigate('ScheduleEditor', { siteId })}
            />
          }
        >
          <QueryContent result={result}>
            {schedules =>
              schedules.length === 0 ? (
                <EmptyState
                  icon="calendar-clock"
                  title={t('schedules.emptyTitle')}
                  message={t('schedules.emptyMessage')}
                />
              ) : (
                <>
                  {schedules.map(schedule => (
                    <ScheduleCard
                      key={schedule.id}
                      site={site}
                      schedule={schedule}
                    />
                  ))}
                  <FieldMessage
                    hint={t('schedules.timeZoneHint', {
                      city: getTimeZoneCity(site),
                    })}
                  />
                </>
              )
            }
          </QueryContent>
        </Screen>
      )}
    </SiteGate>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  toggle: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
