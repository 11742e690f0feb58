import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMAIL_CODE_LENGTH } from '../../../../contracts/accounts';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../../contracts/alarm';
import { CodeInput } from '../../../shared/components/CodeInput';
import { FieldMessage } from '../../../shared/components/FieldMessage';
import { Column, Row } from '../../../shared/components/Layout';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { SubmitButton } from '../../../shared/components/SubmitButton';
import { TextButton } from '../../../shared/components/TextButton';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { usePinFlow, type PinFlowOptions } from '../hooks/usePinFlow';

interface PinSheetProps extends PinFlowOptions {
  /** Says what the PIN is for. */
  purpose: string;
  actionLabel: string;
  onClose(): void;
}

/** Open while mounted. The digits are cleared at each submit and never stored. */
export function PinSheet({
  purpose,
  actionLabel,
  onClose,
  ...flowOptions
}: PinSheetProps) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { step, email, submitDigits, requestReset, isPending, error } =
    usePinFlow(flowOptions);
  const [digits, setDigits] = useState('');
  const isEmailCode = step.name === 'emailCode';
  const minLength = isEmailCode ? EMAIL_CODE_LENGTH : MIN_PIN_LENGTH;
  const isLastStep =
    step.name === 'confirm' ||
    (step.name === 'enter' && flowOptions.runAction !== undefined);
  const mismatchText =
    step.name === 'create' && step.hasMismatch && t('pin.mismatch');

  return (
    <ModalSheet
      title={t(`pin.titles.${step.name}`)}
      message={
        step.name === 'enter'
          ? purpose
          : t(`pin.messages.${step.name}`, { email })
      }
      onClose={onClose}
      footer={
        <SubmitButton
          label={isLastStep ? actionLabel : t('common.continue')}
          disabled={digits.length < minLength && !isPending}
          request={{ isPending, error: null }}
          onPress={() => {
            submitDigits(digits);
            setDigits('');
          }}
        />
      }
    >
      <Column>
        <CodeInput
          label={t(isEmailCode ? 'auth.code' : 'pin.label')}
          value={digits}
          onChange={setDigits}
          cellCount={isEmailCode ? EMAIL_CODE_LENGTH : MAX_PIN_LENGTH}
          requiredCellCount={minLength}
          isSecret={!isEmailCode}
        />
        <Row style={styles.messageRow}>
          <Column fill>
            <FieldMessage error={error ? describeError(error) : mismatchText} />
          </Column>
          {step.name === 'enter' && (
            <TextButton
              label={t('pin.forgot')}
              disabled={isPending}
              onPress={() => {
                setDigits('');
                requestReset();
              }}
            />
          )}
        </Row>
      </Column>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  messageRow: { minHeight: sizes.touchTarget, paddingTop: spacing.xs },
});
