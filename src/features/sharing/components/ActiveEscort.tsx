import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { ConfirmButton } from '../../../shared/components/ConfirmButton';
import { CountdownRing } from '../../../shared/components/CountdownRing';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { CountdownText } from '../../../shared/components/TimeText';
import { useHasPassed } from '../../../shared/hooks/useNow';
import type { ShareSession } from '../../../shared/types/documents';
import { formatTime } from '../../../shared/utils/formatters';
import {
  getInviteeName,
  useAuthorizedContacts,
} from '../../contacts/api/contacts';
import { useEndEscort } from '../hooks/useEndEscort';
import { ESCORT_REMINDER_LEAD_MS } from '../services/escortReminders';
import { ExtendEscortButton } from './ExtendEscortButton';
import { LocationPermissionBanner } from './LocationPermission';

function Audience({ session }: { session: ShareSession }) {
  const { t } = useTranslation();
  const contacts =
    useAuthorizedContacts().data?.filter(({ id }) =>
      session.audience.includes(id),
    ) ?? [];
  if (session.audience.length === 0) {
    return (
      <Banner
        tone="danger"
        icon="account-off-outline"
        message={t('escort.noRecipients')}
      />
    );
  }
  return (
    <RowGroup>
      {contacts.map(contact => {
        const isViewer = session.shareLocation && contact.canSeeLocation;
        return (
          <ListRow
            key={contact.id}
            leading={<Avatar name={getInviteeName(contact)} />}
            title={getInviteeName(contact)}
            subtitle={t(isViewer ? 'escort.seesLocation' : 'escort.alertsOnly')}
            trailing={
              <Icon
                name={isViewer ? 'eye-outline' : 'bell-outline'}
                color={isViewer ? 'accent' : 'secondary'}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}

export function ActiveEscort({
  session,
  endsAt,
}: {
  session: ShareSession;
  endsAt: number;
}) {
  const { t } = useTranslation();
  const endEscort = useEndEscort(session.id);
  const isEnding = useHasPassed(endsAt - ESCORT_REMINDER_LEAD_MS);
  return (
    <Screen
      title={t('escort.title')}
      headerRight={
        <Chip
          tone="success"
          icon="circle-medium"
          label={t('escort.inProgress')}
        />
      }
      footer={
        <>
          <Button
            icon="check"
            label={t('escort.arrived')}
            onPress={() => endEscort('arrived')}
          />
          <ExtendEscortButton sessionId={session.id} endsAt={endsAt} />
        </>
      }
    >
      {isEnding && (
        <Banner
          icon="timer-alert-outline"
          message={t('escort.reminderMessage')}
        />
      )}
      {session.shareLocation && <LocationPermissionBanner />}
      <CountdownRing
        size={248}
        startAt={session.startAt}
        endsAt={endsAt}
        color={isEnding ? 'warning' : 'accent'}
      >
        <AppText role="timer" variant="display">
          <CountdownText endsAt={endsAt} />
        </AppText>
        <AppText color="secondary">{t('escort.toArrive')}</AppText>
      </CountdownRing>
      <AppText color="secondary" align="center">
        {t('escort.deadline', { time: formatTime(endsAt) })}
      </AppText>
      <Audience session={session} />
      <ConfirmButton
        label={t('escort.cancel')}
        title={t('escort.cancelTitle')}
        message={t('escort.cancelMessage')}
        confirmLabel={t('escort.cancelConfirm')}
        onConfirm={() => endEscort('cancelled')}
      />
    </Screen>
  );
}
