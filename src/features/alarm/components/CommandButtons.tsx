import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  alarmActionSchema,
  type AlarmAction,
} from '../../../../contracts/alarm';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Layout';
import { useIsOnline, useServices } from '../../../shared/hooks/useEnvironment';
import type { AlarmSite } from '../../../shared/types/documents';
import { ACTION_STYLES, getDisplayState } from '../utils/siteDisplay';
import { PinSheet } from './PinSheet';

const RESULTING_STATES = { arm: 'armed', disarm: 'disarmed' };

export function CommandButtons({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const { backend, system } = useServices();
  const isOnline = useIsOnline();
  const [chosenAction, setChosenAction] = useState<AlarmAction | null>(null);
  const state = getDisplayState(site);
  return (
    <>
      <Row gap="md">
        {alarmActionSchema.options.map(action => (
          <Button
            key={action}
            fill
            variant={
              state === 'triggered' && action === 'arm'
                ? 'secondary'
                : 'primary'
            }
            icon={ACTION_STYLES[action].icon}
            label={t(`alarm.actions.${action}`)}
            disabled={
              !isOnline ||
              state === 'pending' ||
              state === RESULTING_STATES[action]
            }
            onPress={() => setChosenAction(action)}
          />
        ))}
      </Row>
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('common.connectionRequired')}
        </AppText>
      )}
      {chosenAction && (
        <PinSheet
          site={site}
          purpose={t(`pin.purposes.${chosenAction}`, { siteName: site.name })}
          actionLabel={t(`alarm.actions.${chosenAction}`)}
          runAction={pin =>
            backend.callFunction('sendAlarmCommand', {
              siteId: site.id,
              action: chosenAction,
              pin,
            })
          }
          onSuccess={() => {
            system.vibrate('light');
            setChosenAction(null);
          }}
          onClose={() => setChosenAction(null)}
        />
      )}
    </>
  );
}
