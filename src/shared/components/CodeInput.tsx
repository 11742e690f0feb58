import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { colors, getTint, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** Leaves room for the separators of a pasted code such as `123 456`. */
const MAX_PASTED_LENGTH = 32;

interface CodeInputProps {
  label: string;
  value: string;
  onChange(digits: string): void;
  cellCount: number;
  /** Cells beyond this count are drawn as optional. */
  requiredCellCount?: number;
  isSecret?: boolean;
  hasError?: boolean;
}

export function CodeInput({
  label,
  value,
  onChange,
  cellCount,
  requiredCellCount = cellCount,
  isSecret = false,
  hasError,
}: CodeInputProps) {
  return (
    <CodeField
      aria-label={label}
      autoFocus
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, cellCount))
      }
      cellCount={cellCount}
      maxLength={MAX_PASTED_LENGTH}
      // The paste menu needs a caret.
      caretHidden={isSecret || value !== ''}
      keyboardType="number-pad"
      keyboardAppearance="dark"
      secureTextEntry={isSecret}
      autoComplete={isSecret ? 'off' : 'one-time-code'}
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            index >= requiredCellCount && !symbol && styles.optional,
            hasError && styles.invalid,
            isFocused && styles.focused,
          ]}
        >
          {isSecret && symbol ? (
            <View style={styles.dot} />
          ) : (
            <AppText variant="title">{symbol}</AppText>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  optional: { borderStyle: 'dashed' },
  invalid: { borderColor: colors.danger },
  focused: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: getTint('accent'),
  },
});
