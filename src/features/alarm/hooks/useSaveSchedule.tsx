import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isPinRequiredForSchedule,
  type AlarmScheduleSettings,
} from '../../../../contracts/alarm';
import { useCallable } from '../../../shared/hooks/useCallable';
import type { AlarmSite } from '../../../shared/types/documents';
import { PinSheet } from '../components/PinSheet';

/** Saves a schedule, asking for the PIN first where the server requires it. Render `pinSheet`. */
export function useSaveSchedule(site: AlarmSite, onSaved?: () => void) {
  const { t } = useTranslation();
  const [scheduleAwaitingPin, setScheduleAwaitingPin] =
    useState<AlarmScheduleSettings | null>(null);
  const request = useCallable('saveAlarmSchedule', { onSuccess: onSaved });

  function saveSchedule(schedule: AlarmScheduleSettings): void {
    if (isPinRequiredForSchedule(schedule)) {
      setScheduleAwaitingPin(schedule);
    } else {
      request.mutate({ siteId: site.id, schedule });
    }
  }

  function closePinSheet(): void {
    setScheduleAwaitingPin(null);
    // The mutation's input holds the PIN.
    request.reset();
  }

  const pinSheet = scheduleAwaitingPin && (
    <PinSheet
      site={site}
      purpose={t('pin.purposes.schedule')}
      actionLabel={t('common.save')}
      runAction={pin =>
        request.mutateAsync({
          siteId: site.id,
          schedule: scheduleAwaitingPin,
          pin,
        })
      }
      onSuccess={closePinSheet}
      onClose={closePinSheet}
    />
  );
  return {
    saveSchedule,
    pinSheet,
    request: { ...request, error: pinSheet ? null : request.error },
  };
}
