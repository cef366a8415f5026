import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { CalculatorActions } from '../../components/calculator/CalculatorActions';
import { AdSlot } from '../../components/pro/AdSlot';
import { TitleSheet } from '../../components/sheets/TitleSheet';
import { EMPTY_FORM } from '../../domain/CalcInput';
import { describeMissingContents } from '../../domain/text/describeMissingInput';
import { useCalculator, useCalculatorDispatch } from '../../hooks/useCalculator';
import { useSaveCalculation } from '../../hooks/useSaveCalculation';
import { useToast } from '../../hooks/useToast';
import { useUndoToast } from '../../hooks/useUndoToast';

export function CalculatorFooter({ onReset }: { onReset: () => void }): ReactNode {
  const navigation = useNavigation();
  const { draft, evaluation } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { startSave, titleSheetProps } = useSaveCalculation();

  // Stable identities keep the buttons from rendering on every change to the form.
  const requestSave = useLatestCallback(startSave);

  const resetForm = useLatestCallback(() => {
    onReset();
    if (isDeepEqual(draft.form, EMPTY_FORM)) return;
    dispatch({ type: 'reset' });
    showUndoToast('Calculator cleared');
  });

  const openDetails = useLatestCallback(() => {
    const message = describeMissingContents(evaluation);
    if (message) showToast({ message });
    else navigation.navigate('Result');
  });

  return (
    <>
      <CalculatorActions onReset={resetForm} onSave={requestSave} onOpenDetails={openDetails} />
      <AdSlot />
      {titleSheetProps && <TitleSheet {...titleSheetProps} />}
    </>
  );
}
