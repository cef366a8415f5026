import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CalcResult } from '../domain/CalcResult';
import { describeMargin } from '../domain/text/describeResult';
import { VERDICT_LABELS } from '../domain/text/messages';
import { playHaptic } from '../services/playHaptic';

/** Gives a haptic and an announcement when the status changes to PASS or FAIL. */
export function useStatusFeedback(result: CalcResult): void {
  const previousStatus = useRef(result.status);

  useEffect(() => {
    const { status } = result;
    if (status === previousStatus.current) return;
    previousStatus.current = status;
    if (status === 'empty') return;
    playHaptic(status);
    AccessibilityInfo.announceForAccessibility(
      `${VERDICT_LABELS[status]}. ${describeMargin(result)}`,
    );
  }, [result]);
}
