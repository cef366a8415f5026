import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { CalculatorActions } from '../../components/calculator/CalculatorActions';
import { AdSlot } from '../../components/pro/AdSlot';
import { TitleSheet } from '../../components/sheets/TitleSheet';
import { describeMissingContents } from '../../domain/text/describeMissingInput';
import { useCalculator, useCalculatorDispatch } from '../../hooks/useCalculator';
import { useSaveCalculation } from '../../hooks/useSaveCalculation';
import { useToast } from '../../hooks/useToast';

export function CalculatorFooter({ onReset }: { onReset: () => void }): ReactNode {
  const navigation = useNavigation();
  const { evaluation } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const showToast = useToast();
  const { startSave, titleSheetProps } = useSaveCalculation();

  // Stable identities keep the buttons from rendering on every change to the form.
  const requestSave = useLatestCallback(startSave);
  const openDetails = useLatestCallback(() => {
    const message = describeMissingContents(evaluation);
    if (message) showToast({ message });
    else navigation.navigate('Result');
  });

  function resetForm(): void {
    dispatch({ type: 'reset', undoMessage: 'Calculator cleared' });
    onReset();
  }

  return (
    <>
      <CalculatorActions onReset={resetForm} onSave={requestSave} onOpenDetails={openDetails} />
      <AdSlot />
      {titleSheetProps && <TitleSheet {...titleSheetProps} />}
    </>
  );
}
