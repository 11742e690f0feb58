import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { inviteCodeSchema } from '../../../../contracts/invites';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { useCloseScreen } from '../../../shared/hooks/useAppNavigation';
import { useAcceptInvite } from '../hooks/useAcceptInvite';

const formSchema = z.object({ code: inviteCodeSchema });

export function EnterInviteCodeScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const acceptInvite = useAcceptInvite(useCloseScreen());
  return (
    <Screen
      title={t('invites.enterCodeTitle')}
      footer={
        <SubmitButton
          label={t('invites.acceptInvite')}
          request={acceptInvite}
          onPress={handleSubmit(values => acceptInvite.mutate(values))}
        />
      }
    >
      <AppText color="secondary">{t('invites.enterCodeIntroduction')}</AppText>
      <TextField
        control={control}
        name="code"
        label={t('invites.code')}
        placeholder="XXXXX-XXXXX"
        invalidMessage={t('invites.codeInvalid')}
        icon="key-variant"
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
      />
    </Screen>
  );
}
