import { memo, type ReactNode } from 'react';

import { getSizeCaption, SizeSelector, type SizeState } from './SizeSelector';
import type { SizedCountField } from '../../domain/CalcInput';
import type { Awg } from '../../domain/conductorSizes';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { StepperRow } from '../common/StepperRow';

interface SizedCountRowProps extends SizeState {
  field: SizedCountField;
  title: string;
  /** Shown while `count` is 0. */
  hint: string;
  count: number;
  dispatch: CalculatorDispatch;
}

/** A stepper that gains a size selector once its count is above 0. */
export const SizedCountRow = memo(function SizedCountRow({
  field,
  title,
  hint,
  count,
  dispatch,
  selectedAwg,
  automaticAwg,
}: SizedCountRowProps): ReactNode {
  const captionProps =
    count > 0 ? getSizeCaption({ selectedAwg, automaticAwg }) : { caption: hint };

  function toggleSize(awg: Awg): void {
    dispatch({ type: 'toggleSize', field, awg });
  }

  return (
    <>
      <StepperRow
        title={title}
        {...captionProps}
        value={count}
        onStep={(step) => dispatch({ type: 'stepCount', field, ...step })}
      />
      {count > 0 && (
        <SizeSelector
          name={title}
          selectedAwg={selectedAwg}
          automaticAwg={automaticAwg}
          onToggle={toggleSize}
        />
      )}
    </>
  );
});
