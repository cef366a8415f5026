import { useState } from 'react';

import { useCalculator, useCalculatorDispatch } from './useCalculator';
import type { RingSheetProps } from '../components/sheets/RingSheet';
import type { Recommendation } from '../domain/listRecommendations';
import { describeBox } from '../domain/text/describeBox';

interface BoxChanges {
  applyRecommendation: (recommendation: Recommendation) => void;
  openRingSheet: () => void;
  /** Null while the sheet is closed. */
  ringSheetProps: RingSheetProps | null;
}

/** `hasUndoToast` is for a screen that has no Undo button. */
export function useBoxChanges({ hasUndoToast }: { hasUndoToast: boolean }): BoxChanges {
  const { evaluation } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const [isRingSheetOpen, setIsRingSheetOpen] = useState(false);

  function openRingSheet(): void {
    setIsRingSheetOpen(true);
  }

  /** The app never invents a ring's volume: the user types the marked one. */
  function applyRecommendation(recommendation: Recommendation): void {
    if (recommendation.kind === 'ring') return openRingSheet();
    const { choice, appliedInput } = recommendation;
    const undoMessage = hasUndoToast ? `Passes with ${describeBox(appliedInput)}` : undefined;
    dispatch({ type: 'selectBox', choice, undoMessage });
  }

  const ringSheetProps = {
    input: evaluation.input,
    dispatch,
    onClose: () => setIsRingSheetOpen(false),
  };
  return {
    applyRecommendation,
    openRingSheet,
    ringSheetProps: isRingSheetOpen ? ringSheetProps : null,
  };
}
