import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** A compact action for headers and banners. */
export function TextButton({ label, onPress, disabled }: TextButtonProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <AppText variant="captionBold" color={disabled ? 'disabled' : 'accent'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
