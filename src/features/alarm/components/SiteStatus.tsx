import { useTranslation } from 'react-i18next';
import { COMMAND_TIMEOUT_MS } from '../../../../contracts/alarm';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { CountdownRing } from '../../../shared/components/CountdownRing';
import { Icon } from '../../../shared/components/Icon';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { CountdownText } from '../../../shared/components/TimeText';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { AlarmSite } from '../../../shared/types/documents';
import { useEventPages } from '../api/sites';
import {
  describeEventSource,
  getDisplayState,
  STATE_STYLES,
} from '../utils/siteDisplay';

const RING_SIZE = 224;

export function SiteStatus({ site }: { site: AlarmSite }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const userId = useUserId();
  const lastEvent = useEventPages(site.id).result.data?.[0];
  const { pendingCommand, lastFailure } = site;
  const state = getDisplayState(site);
  const { emblem, tone } = STATE_STYLES[state];
  const ringContent = (
    <>
      <Icon name={emblem} size={72} color={tone} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`alarm.states.${state}`)}
      </AppText>
    </>
  );

  if (pendingCommand) {
    const { action, expiresAt } = pendingCommand;
    return (
      <>
        <CountdownRing
          size={RING_SIZE}
          color={tone}
          startAt={expiresAt - COMMAND_TIMEOUT_MS}
          endsAt={expiresAt}
          isPulsing
        >
          {ringContent}
        </CountdownRing>
        <AppText color="secondary" align="center">
          {t(`alarm.awaiting.${action}`)} · <CountdownText endsAt={expiresAt} />
        </AppText>
      </>
    );
  }
  return (
    <>
      {lastFailure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`${t(`alarm.failed.${lastFailure.action}`, { time: formatDayAndTime(lastFailure.ts) })} ${t(`alarm.failureCauses.${lastFailure.cause}`)}`}
        />
      )}
      {site.state === 'fault' && (
        <Banner icon="alert" message={t('alarm.faultMessage')} />
      )}
      <ProgressRing
        size={RING_SIZE}
        color={tone}
        isPulsing={state === 'triggered'}
      >
        {ringContent}
      </ProgressRing>
      {state !== 'fault' && lastEvent && (
        <AppText
          color="secondary"
          align="center"
        >{`${describeEventSource(lastEvent, userId, t)} · ${formatDayAndTime(lastEvent.ts)}`}</AppText>
      )}
    </>
  );
}
