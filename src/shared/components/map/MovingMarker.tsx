import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useServices } from '../../hooks/useEnvironment';
import { useReducedMotion } from '../../hooks/useMotion';
import type { MapMarkerProps } from '../../types/maps';

const MOVE_DURATION_MS = 800;

/** A marker that glides to each new position. */
export function MovingMarker({
  position: { lat, lng },
  children,
}: MapMarkerProps) {
  const { Marker } = useServices().maps;
  const duration = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [animatedPosition] = useState(
    () => new Animated.ValueXY({ x: lng, y: lat }),
  );
  const [position, setPosition] = useState({ lat, lng });

  useEffect(() => {
    const listenerId = animatedPosition.addListener(({ x, y }) =>
      setPosition({ lat: y, lng: x }),
    );
    const animation = Animated.timing(animatedPosition, {
      toValue: { x: lng, y: lat },
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedPosition.removeListener(listenerId);
    };
  }, [animatedPosition, duration, lat, lng]);

  return <Marker position={position}>{children}</Marker>;
}
