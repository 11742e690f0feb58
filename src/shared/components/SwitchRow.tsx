import type { PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { useSpring } from '../hooks/useMotion';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

function SwitchTrack({ isOn, disabled }: Omit<SwitchProps, 'onChange'>) {
  const translateX = useSpring(isOn ? THUMB_TRAVEL : 0);
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        disabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** A switch on its own, or around `children` that include its track. */
export function Toggle({
  label,
  isOn,
  onChange,
  disabled,
  children,
}: SwitchProps & PropsWithChildren<{ label: string }>) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      {children ?? <SwitchTrack isOn={isOn} disabled={disabled} />}
    </Touchable>
  );
}

type SwitchRowProps = SwitchProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading'> & {
    label?: string;
  };

/** The whole row is the touch target. `label` defaults to the title. */
export function SwitchRow({
  isOn,
  onChange,
  disabled,
  label,
  ...rowProps
}: SwitchRowProps) {
  return (
    <Toggle
      label={label ?? rowProps.title}
      isOn={isOn}
      onChange={onChange}
      disabled={disabled}
    >
      <ListRow
        {...rowProps}
        trailing={<SwitchTrack isOn={isOn} disabled={disabled} />}
      />
    </Toggle>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.5 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
