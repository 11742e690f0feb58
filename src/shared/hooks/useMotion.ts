import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useStore } from 'zustand';
import { useEnvironment } from './useEnvironment';

export function useReducedMotion(): boolean {
  return useStore(useEnvironment().statusStore, state => state.isMotionReduced);
}

/** Returns an opacity that pulses while `isActive`. */
export function usePulse(isActive: boolean): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isActive || isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.45), fadeTo(1)]),
    );
    animation.start();
    return () => {
      animation.stop();
      opacity.setValue(1);
    };
  }, [isActive, isMotionReduced, opacity]);
  return opacity;
}

/** Returns a value that springs from `initialValue` to each `target`. For transforms and opacity. */
export function useSpring(
  target: number,
  initialValue = target,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(
    () => new Animated.Value(isMotionReduced ? target : initialValue),
  );
  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    const animation = Animated.spring(value, {
      toValue: target,
      damping: 22,
      stiffness: 220,
      overshootClamping: true,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, value]);
  return value;
}
