import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SummaryPanel } from '../../components/calculator/SummaryPanel';
import { RingSheet } from '../../components/sheets/RingSheet';
import { useBoxChanges } from '../../hooks/useBoxChanges';
import { useCalculator } from '../../hooks/useCalculator';

export function CalculatorPanel(): ReactNode {
  const navigation = useNavigation();
  const { evaluation } = useCalculator();
  const { applyRecommendation, openRingSheet, ringSheetProps } = useBoxChanges({
    hasUndoToast: false,
  });
  return (
    <>
      <SummaryPanel
        evaluation={evaluation}
        onChooseBox={() => navigation.navigate('BoxPicker')}
        onOpenRingSheet={openRingSheet}
        onApplyRecommendation={applyRecommendation}
      />
      {ringSheetProps && <RingSheet {...ringSheetProps} />}
    </>
  );
}
