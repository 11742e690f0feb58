import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { inviteeSchema, normalizeInvitee } from '../../../../contracts/invites';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import {
  SubmitButton,
  type RequestState,
} from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { useCountry } from '../../../shared/hooks/useAccount';

interface InviteFormProps {
  title: string;
  introduction: string;
  defaultInvitee?: string;
  request?: RequestState;
  onSubmit(invitee: string): void;
  children?: ReactNode;
}

/** The screen that invites a contact or an alarm guest. */
export function InviteForm({
  title,
  introduction,
  defaultInvitee = '',
  request,
  onSubmit,
  children,
}: InviteFormProps) {
  const { t } = useTranslation();
  const country = useCountry();
  const formSchema = z.object({
    invitee: inviteeSchema
      .transform(text => normalizeInvitee(text, country))
      .pipe(z.string()),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { invitee: defaultInvitee },
  });
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          icon="send"
          label={t('invites.send')}
          request={request}
          onPress={handleSubmit(({ invitee }) => onSubmit(invitee))}
        />
      }
    >
      <AppText color="secondary">{introduction}</AppText>
      <TextField
        control={control}
        name="invitee"
        label={t('invites.invitee')}
        hint={t('invites.inviteeHint')}
        invalidMessage={t('errors.invitee_invalid')}
        icon="account-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
      />
      {children}
    </Screen>
  );
}
