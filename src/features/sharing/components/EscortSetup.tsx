import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_ESCORT_MINUTES,
  MIN_ESCORT_MINUTES,
  startEscortSchema,
} from '../../../../contracts/sharing';
import { MINUTE_MS } from '../../../../contracts/time';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { Card, RowGroup } from '../../../shared/components/Card';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SliderField } from '../../../shared/components/SliderField';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useCallable } from '../../../shared/hooks/useCallable';
import { usePermissions } from '../../../shared/hooks/useEnvironment';
import type { Contact } from '../../../shared/types/documents';
import { toggleItem } from '../../../shared/utils/arrays';
import { formatDuration } from '../../../shared/utils/formatters';
import { getInviteeName } from '../../contacts/api/contacts';
import {
  LocationPermissionBanner,
  StartSessionButton,
} from './LocationPermission';

const formSchema = startEscortSchema.omit({ sessionId: true });
const PRESET_OPTIONS = [10, 20, 30, 60].map(value => ({
  value,
  label: String(value),
  caption: 'min',
}));

export function EscortSetup({ contacts }: { contacts: Contact[] }) {
  const { t } = useTranslation();
  const { sharing } = useUserSession();
  const isLocationDenied = usePermissions().permissions.location === 'denied';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      durationMinutes: 20,
      shareLocation: true,
      contactIds: contacts.map(({ id }) => id),
    },
  });
  const durationField = useController({
    control,
    name: 'durationMinutes',
  }).field;
  const shareField = useController({ control, name: 'shareLocation' }).field;
  const contactsField = useController({ control, name: 'contactIds' }).field;
  const shareLocation = shareField.value && !isLocationDenied;
  // A contact can leave while the form is open.
  const contactIds = contacts
    .map(({ id }) => id)
    .filter(id => contactsField.value.includes(id));
  const startEscort = useCallable('startEscort');
  const submitForm = handleSubmit(({ durationMinutes }) =>
    startEscort.mutate({
      sessionId: sharing.createSessionId(),
      durationMinutes,
      shareLocation,
      contactIds,
    }),
  );

  return (
    <Screen
      title={t('escort.title')}
      footer={
        <StartSessionButton
          icon="walk"
          label={t('escort.start')}
          sharesLocation={shareLocation}
          disabled={contactIds.length === 0}
          request={startEscort}
          onStart={submitForm}
        />
      }
    >
      <AppText color="secondary">{t('escort.introduction')}</AppText>
      <Card isPadded>
        <SliderField
          label={t('escort.timeToArrive')}
          valueText={formatDuration(durationField.value * MINUTE_MS)}
          minimumValue={MIN_ESCORT_MINUTES}
          maximumValue={MAX_ESCORT_MINUTES}
          step={5}
          value={durationField.value}
          onValueChange={durationField.onChange}
        />
        <OptionGroup
          label={t('sharing.duration')}
          options={PRESET_OPTIONS}
          selectedValue={durationField.value}
          onChange={durationField.onChange}
        />
      </Card>
      <Card>
        <SwitchRow
          icon="map-marker-account"
          title={t('escort.shareLocation')}
          isOn={shareLocation}
          disabled={isLocationDenied}
          onChange={shareField.onChange}
        />
      </Card>
      {shareField.value && <LocationPermissionBanner />}
      <Section title={t('escort.whoToTell')}>
        <RowGroup>
          {contacts.map(contact => (
            <SwitchRow
              key={contact.id}
              leading={<Avatar name={getInviteeName(contact)} />}
              title={getInviteeName(contact)}
              subtitle={t(
                shareLocation && contact.canSeeLocation
                  ? 'escort.seesLocation'
                  : 'escort.alertsOnly',
              )}
              isOn={contactIds.includes(contact.id)}
              onChange={() =>
                contactsField.onChange(toggleItem(contactIds, contact.id))
              }
            />
          ))}
        </RowGroup>
        <FieldMessage
          error={contactIds.length === 0 && t('escort.contactRequired')}
        />
      </Section>
    </Screen>
  );
}
