import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Evaluation } from '../domain/evaluateForm';
import { describeContents } from '../domain/text/describeContents';
import { describeMargin } from '../domain/text/describeResult';
import { VERDICT_LABELS } from '../domain/text/messages';
import { playHaptic } from '../services/playHaptic';

/** A change to PASS or FAIL gives a haptic and is announced. Otherwise new contents are announced. */
export function useChangeFeedback({ input, result }: Evaluation): void {
  const contents = describeContents(input);
  const previous = useRef({ status: result.status, contents });

  useEffect(() => {
    const { status } = result;
    if (status !== 'empty' && status !== previous.current.status) {
      playHaptic(status);
      AccessibilityInfo.announceForAccessibility(
        `${VERDICT_LABELS[status]}. ${describeMargin(result)}`,
      );
    } else if (contents !== '' && contents !== previous.current.contents) {
      AccessibilityInfo.announceForAccessibility(contents);
    }
    previous.current = { status, contents };
  }, [result, contents]);
}
