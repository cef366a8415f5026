import {
  createContext,
  useEffect,
  useReducer,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useChangeFeedback } from './useChangeFeedback';
import { useDraftPersistence } from './useDraftPersistence';
import { useRequiredContext } from './useRequiredContext';
import { useToast } from './useToast';
import { evaluateForm, type Evaluation } from '../domain/evaluateForm';
import { reduceCalculator, type CalculatorAction, type Draft } from '../domain/reduceCalculator';

export type CalculatorDispatch = Dispatch<CalculatorAction>;

interface CalculatorValue {
  draft: Draft;
  evaluation: Evaluation;
  canUndo: boolean;
}

const CalculatorContext = createContext<CalculatorValue | null>(null);
const DispatchContext = createContext<CalculatorDispatch | null>(null);

export function CalculatorProvider({
  initialDraft,
  children,
}: PropsWithChildren<{ initialDraft: Draft }>): ReactNode {
  const [{ draft, undoStack, undoMessage }, dispatch] = useReducer(reduceCalculator, {
    draft: initialDraft,
    undoStack: [],
  });
  const showToast = useToast();
  const evaluation = evaluateForm(draft.form);

  useDraftPersistence(draft);
  useChangeFeedback(evaluation);

  useEffect(() => {
    if (!undoMessage) return;
    return showToast({
      message: undoMessage,
      action: { label: 'Undo', run: () => dispatch({ type: 'undo' }) },
    });
  }, [undoMessage, showToast]);

  return (
    <DispatchContext value={dispatch}>
      <CalculatorContext value={{ draft, evaluation, canUndo: undoStack.length > 0 }}>
        {children}
      </CalculatorContext>
    </DispatchContext>
  );
}

export function useCalculator(): CalculatorValue {
  return useRequiredContext(CalculatorContext);
}

/** Separate from `useCalculator`, so that History does not render on every Calculator tap. */
export function useCalculatorDispatch(): CalculatorDispatch {
  return useRequiredContext(DispatchContext);
}
