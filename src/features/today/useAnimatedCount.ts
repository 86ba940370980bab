import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '@/design-system';

/** Counts from the previous `target` to the new one, slowing at the end. */
export function useAnimatedCount(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const startValue = valueRef.current;
    if (isMotionReduced || startValue === target) return;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const remainingFraction = Math.max(0, 1 - (performance.now() - startTime) / durationMs.count);
      valueRef.current = target + (startValue - target) * remainingFraction ** 3;
      setValue(valueRef.current);
      if (remainingFraction > 0) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
