import isDeepEqual from 'fast-deep-equal';

import { EMPTY_FORM, type CalcForm } from './CalcInput';
import { reduceForm, type FormAction } from './reduceForm';

const MAX_UNDO_DEPTH = 20;

export interface Draft {
  form: CalcForm;
  /** The record that the form was loaded from or saved as, until the form changes. */
  recordId: string | null;
}

export const EMPTY_DRAFT: Draft = { form: EMPTY_FORM, recordId: null };

interface CalculatorState {
  draft: Draft;
  /** Oldest first. */
  undoStack: Draft[];
  /** The toast that offers to undo the latest change. Any later change clears it. */
  undoMessage?: string;
}

export type CalculatorAction =
  /** `isRepeat` marks the repeats of a held stepper, which share one undo step. */
  | (FormAction & { isRepeat?: boolean; undoMessage?: string })
  | { type: 'loadDraft'; draft: Draft }
  | { type: 'markSaved'; form: CalcForm; recordId: string }
  | { type: 'undo' };

function pushDraft(state: CalculatorState, draft: Draft): CalculatorState {
  return { draft, undoStack: [...state.undoStack, state.draft].slice(-MAX_UNDO_DEPTH) };
}

/** Adds undo, and the link to a saved record, to `reduceForm`. */
export function reduceCalculator(
  state: CalculatorState,
  action: CalculatorAction,
): CalculatorState {
  switch (action.type) {
    case 'undo': {
      const draft = state.undoStack.at(-1);
      return draft ? { draft, undoStack: state.undoStack.slice(0, -1) } : state;
    }
    case 'loadDraft':
      return isDeepEqual(action.draft, state.draft) ? state : pushDraft(state, action.draft);
    case 'markSaved': {
      const { form, recordId } = action;
      return form === state.draft.form ? { ...state, draft: { form, recordId } } : state;
    }
    default: {
      const draft = { form: reduceForm(state.draft.form, action), recordId: null };
      if (isDeepEqual(draft.form, state.draft.form)) return state;
      if (action.isRepeat) return { ...state, draft };
      return { ...pushDraft(state, draft), undoMessage: action.undoMessage };
    }
  }
}
