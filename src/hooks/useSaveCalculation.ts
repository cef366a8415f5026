import { useState } from 'react';

import { useCalculator, useCalculatorDispatch } from './useCalculator';
import { useHistory } from './useHistory';
import { useResultGuard } from './useResultGuard';
import type { TitleSheetProps } from '../components/sheets/TitleSheet';
import { getBoxName } from '../domain/text/describeBox';
import { createSavedCalc } from '../storage/createSavedCalc';

interface SaveCalculation {
  startSave: () => void;
  /** Null while the sheet is closed. */
  titleSheetProps: TitleSheetProps | null;
}

export function useSaveCalculation(): SaveCalculation {
  const { draft, evaluation } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const { addRecord } = useHistory();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const startSave = useResultGuard(() => setIsSheetOpen(true));

  async function saveCalculation(title: string): Promise<boolean> {
    const record = createSavedCalc(title, evaluation.input, new Date());
    const isSaved = await addRecord(record);
    if (isSaved) dispatch({ type: 'markSaved', form: draft.form, recordId: record.id });
    return isSaved;
  }

  const titleSheetProps = {
    heading: 'Save calculation',
    submitLabel: 'Save',
    initialTitle: getBoxName(evaluation.input),
    onSubmit: saveCalculation,
    onClose: () => setIsSheetOpen(false),
  };
  return { startSave, titleSheetProps: isSheetOpen ? titleSheetProps : null };
}
