import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '../../../../contracts/accounts';
import { countrySchema } from '../../../../contracts/countries';
import {
  formatPhoneNumber,
  normalizeMobileNumber,
} from '../../../../contracts/phone';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { OptionGroup } from '../../../shared/components/OptionGroup';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import { useUpdateProfile } from '../../../shared/hooks/useAccount';
import type { Profile } from '../../../shared/types/documents';

const formSchema = z
  .object({
    displayName: displayNameSchema,
    country: countrySchema,
    phone: z.string().trim(),
  })
  .refine(
    ({ phone, country }) =>
      phone === '' || normalizeMobileNumber(phone, country),
    { path: ['phone'] },
  )
  .transform(values => ({
    ...values,
    phone: normalizeMobileNumber(values.phone, values.country),
  }));

interface ProfileFormProps {
  profile: Profile;
  title: string;
  submitLabel: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  onSaved?(): void;
}

export function ProfileForm({
  profile,
  submitLabel,
  onSaved,
  ...screenProps
}: ProfileFormProps) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile(onSaved);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      displayName: profile.displayName,
      country: profile.country,
      phone: formatPhoneNumber(profile.phone ?? ''),
    },
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <SubmitButton
          label={submitLabel}
          request={updateProfile}
          onPress={handleSubmit(values => updateProfile.mutate(values))}
        />
      }
    >
      <TextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        invalidMessage={t('profile.nameInvalid')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Section title={t('profile.country')}>
        <Controller
          control={control}
          name="country"
          render={({ field }) => (
            <OptionGroup
              label={t('profile.country')}
              options={countrySchema.options.map(value => ({
                value,
                label: t(`countries.${value}`),
              }))}
              selectedValue={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FieldMessage hint={t('profile.countryHint')} />
      </Section>
      <TextField
        control={control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        invalidMessage={t('profile.phoneInvalid')}
        icon="cellphone"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <DiscardGuard isDirty={formState.isDirty} requests={[updateProfile]} />
    </Screen>
  );
}
