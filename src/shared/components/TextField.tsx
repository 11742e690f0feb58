import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../constants/theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown in place of `hint` while the value is invalid. */
  invalidMessage: string;
  hint?: string;
  icon?: IconName;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  invalidMessage,
  hint,
  icon,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm" style={styles.field}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <View style={styles.inputFrame}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={applyOpacity(colors.secondary, 0.75)}
          selectionColor={colors.accent}
          style={[
            styles.input,
            icon && styles.inputWithIcon,
            isFocused && styles.focused,
            fieldState.invalid && styles.invalid,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="secondary" />
          </View>
        )}
      </View>
      <FieldMessage error={fieldState.invalid && invalidMessage} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs },
  inputFrame: { justifyContent: 'center' },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.primary,
    fontSize: typography.body.fontSize,
  },
  inputWithIcon: { paddingLeft: 46 },
  focused: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  invalid: { borderColor: colors.danger },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
