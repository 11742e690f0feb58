import { SECOND_MS } from '../../../contracts/time';
import { useReducedMotion } from '../hooks/useMotion';
import { useNow } from '../hooks/useNow';
import { ProgressRing, type ProgressRingProps } from './ProgressRing';

const RING_STEP_COUNT = 100;

interface CountdownRingProps extends Omit<ProgressRingProps, 'progress'> {
  startAt: number;
  endsAt: number;
  /** Fills toward the deadline instead of emptying. */
  isFilling?: boolean;
}

/** A ring that follows a deadline. Its ticks do not re-render its children. */
export function CountdownRing({
  startAt,
  endsAt,
  isFilling,
  ...ringProps
}: CountdownRingProps) {
  const durationMs = endsAt - startAt;
  const intervalMs = useReducedMotion()
    ? SECOND_MS
    : Math.min(SECOND_MS, durationMs / RING_STEP_COUNT);
  const remainingRatio = (endsAt - useNow(intervalMs)) / durationMs;
  return (
    <ProgressRing
      progress={isFilling ? 1 - remainingRatio : remainingRatio}
      {...ringProps}
    />
  );
}
