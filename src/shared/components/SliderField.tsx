import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SliderFieldProps extends Pick<
  SliderProps,
  | 'value'
  | 'minimumValue'
  | 'maximumValue'
  | 'step'
  | 'onValueChange'
  | 'onSlidingComplete'
  | 'disabled'
> {
  label: string;
  valueText: string;
  /** False where the screen shows the value by other means. */
  hasHeader?: boolean;
}

export function SliderField({
  label,
  valueText,
  hasHeader = true,
  ...sliderProps
}: SliderFieldProps) {
  return (
    <Column>
      {hasHeader && (
        <Row aria-hidden style={styles.header}>
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
          <AppText variant="bodyBold">{valueText}</AppText>
        </Row>
      )}
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={
          sliderProps.disabled ? colors.disabled : colors.accent
        }
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
        {...sliderProps}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  slider: { height: sizes.touchTarget },
});
