import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

const HOLD_DURATION_MS = 1000;
/** A finger that lifts for less than this continues its hold. */
const LIFT_TOLERANCE_MS = 300;

interface HoldCallbacks {
  onComplete(): void;
  onReleasedEarly(): void;
}

interface HoldGesture {
  /** From 0 to 1. */
  progress: Animated.Value;
  onPressIn(): void;
  onPressOut(): void;
}

export function useHoldGesture({ onComplete, onReleasedEarly }: HoldCallbacks): HoldGesture {
  const [progress] = useState(() => new Animated.Value(0));
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const heldMs = useRef(0);
  const pressedAtMs = useRef<number | null>(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function finishAfter(delayMs: number, callback: () => void): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      heldMs.current = 0;
      pressedAtMs.current = null;
      progress.setValue(0);
      callback();
    }, delayMs);
  }

  return {
    progress,
    onPressIn() {
      const remainingMs = Math.max(0, HOLD_DURATION_MS - heldMs.current);
      pressedAtMs.current = performance.now();
      Animated.timing(progress, {
        toValue: 1,
        duration: remainingMs,
        easing: Easing.linear,
        useNativeDriver: false,
      }).start();
      finishAfter(remainingMs, onComplete);
    },
    onPressOut() {
      if (pressedAtMs.current === null) return;
      heldMs.current += performance.now() - pressedAtMs.current;
      progress.stopAnimation();
      finishAfter(LIFT_TOLERANCE_MS, onReleasedEarly);
    },
  };
}
