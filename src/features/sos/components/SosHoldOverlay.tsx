import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../contracts/time';
import { useUserSession } from '../../../runtime/useUserSession';
import { AppText } from '../../../shared/components/AppText';
import { CountdownRing } from '../../../shared/components/CountdownRing';
import { Centered } from '../../../shared/components/Layout';
import { CountdownText } from '../../../shared/components/TimeText';
import { spacing } from '../../../shared/constants/theme';
import { SOS_HOLD_MS } from '../services/sosController';
import { SosBackground } from './SosBackground';

/** Covers the screen while the SOS button is held. */
export function SosHoldOverlay() {
  const { t } = useTranslation();
  const { startedAt } = useStore(useUserSession().sos.holdStore);
  if (startedAt === null) {
    return null;
  }
  const endsAt = startedAt + SOS_HOLD_MS;
  return (
    <View style={StyleSheet.absoluteFill}>
      <SosBackground />
      <Centered style={styles.content}>
        <CountdownRing
          size={248}
          color="primary"
          startAt={startedAt}
          endsAt={endsAt}
          isFilling
        >
          <AppText variant="display" style={styles.seconds}>
            <CountdownText
              endsAt={endsAt}
              formatText={remainingMs =>
                String(Math.max(1, Math.ceil(remainingMs / SECOND_MS)))
              }
            />
          </AppText>
        </CountdownRing>
        <AppText variant="title" align="center">
          {t('sos.keepHolding')}
        </AppText>
        <AppText align="center">{t('sos.releaseToAbort')}</AppText>
      </Centered>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  seconds: { fontSize: 96, lineHeight: 112 },
});
