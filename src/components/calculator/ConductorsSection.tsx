import { memo, type ReactNode } from 'react';

import { FormSection, type SectionProps } from './FormSection';
import {
  AWG_SIZES,
  getConductorVolume,
  type Awg,
  type ConductorCounts,
} from '../../domain/conductorSizes';
import { formatVolume } from '../../domain/text/formatNumbers';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { Divider } from '../common/Card';
import { StepperRow } from '../common/StepperRow';

interface ConductorRowProps {
  awg: Awg;
  count: number;
  dispatch: CalculatorDispatch;
}

const ConductorRow = memo(function ConductorRow({
  awg,
  count,
  dispatch,
}: ConductorRowProps): ReactNode {
  return (
    <>
      {awg !== AWG_SIZES[0] && <Divider />}
      <StepperRow
        title={`${awg} AWG`}
        caption={`${formatVolume(getConductorVolume(awg))} each`}
        value={count}
        onStep={(step) => dispatch({ type: 'stepConductors', awg, ...step })}
      />
    </>
  );
});

export function ConductorsSection({
  conductors,
  dispatch,
  onOpenGuide,
}: SectionProps & { conductors: ConductorCounts }): ReactNode {
  return (
    <FormSection title="Conductors" topic="conductors" onOpenGuide={onOpenGuide}>
      {AWG_SIZES.map((awg) => (
        <ConductorRow key={awg} awg={awg} count={conductors[awg]} dispatch={dispatch} />
      ))}
    </FormSection>
  );
}
