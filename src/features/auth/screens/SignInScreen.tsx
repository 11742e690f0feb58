import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestCodeSchema } from '../../../../contracts/accounts';
import { AppText } from '../../../shared/components/AppText';
import { Column } from '../../../shared/components/Layout';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextField } from '../../../shared/components/TextField';
import {
  applyOpacity,
  colors,
  getGlow,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import type { ScreenProps } from '../../../shared/types/navigation';
import { SignInArtwork } from '../components/SignInArtwork';
import { useRequestCode } from '../hooks/useRequestCode';

const MIN_EMBLEM_SIZE = 72;
const MAX_EMBLEM_SIZE = 240;

/** Takes the space that the form and the keyboard leave. */
function Emblem() {
  const [frameSize, onLayout] = useLayoutSize();
  const size = Math.min(frameSize?.height ?? 0, MAX_EMBLEM_SIZE);
  return (
    <View onLayout={onLayout} style={styles.emblemFrame}>
      {size >= MIN_EMBLEM_SIZE && (
        <View style={[styles.emblem, { width: size, height: size }]}>
          <Logo size={size * 0.48} />
        </View>
      )}
    </View>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: '' },
  });
  const requestCode = useRequestCode(email =>
    navigation.navigate('EnterCode', { email }),
  );
  const submitForm = handleSubmit(({ email }) => requestCode.mutate(email));

  return (
    <Screen
      headerLeft={null}
      isScrollable={false}
      background={<SignInArtwork />}
      footer={
        <Column gap="md">
          <TextField
            control={control}
            name="email"
            label={t('auth.email')}
            invalidMessage={t('auth.emailInvalid')}
            placeholder={t('auth.emailPlaceholder')}
            icon="email-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <SubmitButton
            label={t(requestCode.isError ? 'common.retry' : 'auth.sendCode')}
            request={requestCode}
            onPress={submitForm}
          />
          <AppText variant="caption" color="secondary" align="center">
            {t('auth.noPasswords')}
          </AppText>
        </Column>
      }
    >
      <Column gap="sm" fill style={styles.introduction}>
        <Emblem />
        <AppText role="heading" variant="display">
          Tero
        </AppText>
        <AppText color="secondary" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { justifyContent: 'flex-end', paddingBottom: spacing.lg },
  emblemFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  emblem: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.1),
    boxShadow: getGlow('accent', 40),
  },
  tagline: { maxWidth: 260, fontSize: 18, lineHeight: 25 },
});
