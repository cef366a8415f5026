import { memo, type ReactNode } from 'react';

import { ClampsRow } from './ClampsRow';
import { FormSection, type SectionProps } from './FormSection';
import { SizedCountRow } from './SizedCountRow';
import { SizeSelectorSpacer } from './SizeSelector';
import type { Awg } from '../../domain/conductorSizes';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { Divider } from '../common/Card';
import { StepperRow } from '../common/StepperRow';

interface SupportFittingRowProps {
  field: 'fixtureStuds' | 'hickeys';
  title: string;
  count: number;
  dispatch: CalculatorDispatch;
}

const SupportFittingRow = memo(function SupportFittingRow({
  field,
  title,
  count,
  dispatch,
}: SupportFittingRowProps): ReactNode {
  return (
    <StepperRow
      title={title}
      caption="Any number counts once"
      value={count}
      onStep={(step) => dispatch({ type: 'stepCount', field, ...step })}
    />
  );
});

interface FittingsSectionProps extends SectionProps {
  hasClamps: boolean;
  fixtureStuds: number;
  hickeys: number;
  terminalBlockCount: number;
  terminalBlockAwg: Awg | null;
  automaticAwg: Awg | null;
}

export function FittingsSection({
  hasClamps,
  fixtureStuds,
  hickeys,
  terminalBlockCount,
  terminalBlockAwg,
  automaticAwg,
  dispatch,
  onOpenGuide,
}: FittingsSectionProps): ReactNode {
  return (
    <>
      <FormSection title="Fittings" topic="fittings" onOpenGuide={onOpenGuide}>
        <ClampsRow hasClamps={hasClamps} dispatch={dispatch} />
        <Divider />
        <SupportFittingRow
          field="fixtureStuds"
          title="Fixture studs"
          count={fixtureStuds}
          dispatch={dispatch}
        />
        <Divider />
        <SupportFittingRow field="hickeys" title="Hickeys" count={hickeys} dispatch={dispatch} />
        <Divider />
        <SizedCountRow
          field="terminalBlockCount"
          title="Terminal blocks"
          hint="Each counts once"
          count={terminalBlockCount}
          selectedAwg={terminalBlockAwg}
          automaticAwg={automaticAwg}
          dispatch={dispatch}
        />
      </FormSection>
      {/* At the end of the scroll, a shorter form would move another stepper under the thumb. */}
      {terminalBlockCount === 0 && <SizeSelectorSpacer />}
    </>
  );
}
