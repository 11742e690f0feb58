import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface OptionContent {
  label: string;
  /** Small text above the label. */
  overline?: string;
  /** Small text below the label. */
  caption?: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface OptionButtonProps extends OptionContent {
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function OptionButton({
  label,
  overline,
  caption,
  icon,
  accessibilityLabel,
  isSelected,
  onPress,
  style,
}: OptionButtonProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={isSelected ? 'accent' : 'secondary'} />}
      {overline ? (
        <AppText variant="small" color="secondary">
          {overline}
        </AppText>
      ) : null}
      <AppText
        variant={overline || caption ? 'heading' : 'bodyBold'}
        align="center"
      >
        {label}
      </AppText>
      {caption ? (
        <AppText variant="small" color="secondary">
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

interface OptionGroupProps<Value> {
  label: string;
  options: (OptionContent & { value: Value })[];
  selectedValue: Value;
  onChange(value: NoInfer<Value>): void;
}

export function OptionGroup<Value extends string | number | null>({
  label,
  options,
  selectedValue,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map(({ value, ...content }) => (
        <OptionButton
          key={String(value)}
          {...content}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.fill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint('accent') },
  fill: { flex: 1, alignSelf: 'stretch' },
});
