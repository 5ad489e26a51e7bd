import {useEffect, useState} from 'react';
import {Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

export const COUNT_UP_DURATION_MS = 700;

const easeOut = Easing.out(Easing.cubic);

/** Returns a value that rises from 0 to `target`; with reduced motion, `target` at once. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const startMs = Date.now();
    let requestId = requestAnimationFrame(function advanceFraction() {
      const elapsedMs = Date.now() - startMs;
      setFraction(Math.min(1, elapsedMs / COUNT_UP_DURATION_MS));
      if (elapsedMs < COUNT_UP_DURATION_MS) {
        requestId = requestAnimationFrame(advanceFraction);
      }
    });
    return () => cancelAnimationFrame(requestId);
  }, [isMotionReduced]);

  return target * easeOut(fraction);
}
