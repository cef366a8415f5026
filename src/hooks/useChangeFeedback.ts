import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hasCompleteTotal } from '../domain/calculateFill';
import type { Evaluation } from '../domain/evaluateForm';
import { describeContents } from '../domain/text/describeContents';
import { describeMargin } from '../domain/text/describeResult';
import { formatVolume } from '../domain/text/formatNumbers';
import { VERDICT_LABELS } from '../domain/text/messages';
import { playHaptic } from '../services/playHaptic';

/** A change to PASS or FAIL gives a haptic and is announced. Otherwise new contents are announced. */
export function useChangeFeedback({ input, result }: Evaluation): void {
  const contents = hasCompleteTotal(input, result.lines)
    ? `Needs ${formatVolume(result.requiredIn3)}. ${describeContents(input)}`
    : describeContents(input);
  const previousFeedback = useRef({ status: result.status, contents });

  useEffect(() => {
    const { status } = result;
    if (status !== 'empty' && status !== previousFeedback.current.status) {
      playHaptic(status);
      AccessibilityInfo.announceForAccessibility(
        `${VERDICT_LABELS[status]}. ${describeMargin(result)}`,
      );
    } else if (contents !== '' && contents !== previousFeedback.current.contents) {
      AccessibilityInfo.announceForAccessibility(contents);
    }
    previousFeedback.current = { status, contents };
  }, [result, contents]);
}
