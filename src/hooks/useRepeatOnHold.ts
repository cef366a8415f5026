import { useCallback, useEffect, useRef } from 'react';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 110;

interface HoldProps {
  delayLongPress: number;
  onPress: () => void;
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Returns Pressable props that call `onStep` once for a tap, and repeatedly during a hold. */
export function useRepeatOnHold(
  onStep: (isRepeat: boolean) => void,
  isDisabled: boolean,
): HoldProps {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeating = useCallback(() => clearInterval(timer.current), []);

  // A button that reaches its limit or unmounts during a hold may never receive onPressOut.
  useEffect(() => stopRepeating, [isDisabled, stopRepeating]);

  function startRepeating(): void {
    stopRepeating();
    onStep(false);
    timer.current = setInterval(() => onStep(true), REPEAT_INTERVAL_MS);
  }

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => onStep(false),
    onLongPress: startRepeating,
    onPressOut: stopRepeating,
  };
}
