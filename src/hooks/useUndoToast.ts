import { useCalculator, useCalculatorDispatch } from './useCalculator';
import { useToast } from './useToast';

/** Returns a function that shows a toast whose Undo brings back the form as it is now. */
export function useUndoToast(): (message: string) => void {
  const { draft } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const showToast = useToast();

  return function showUndoToast(message: string): void {
    showToast({
      message,
      action: { label: 'Undo', run: () => dispatch({ type: 'loadDraft', draft }) },
    });
  };
}
