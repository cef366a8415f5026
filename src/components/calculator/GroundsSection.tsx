import type { ReactNode } from 'react';

import { FormSection, type SectionProps } from './FormSection';
import { SizedCountRow } from './SizedCountRow';
import type { Awg } from '../../domain/conductorSizes';
import { Divider } from '../common/Card';

interface GroundsSectionProps extends SectionProps {
  egcCount: number;
  egcAwg: Awg | null;
  isoCount: number;
  isoAwg: Awg | null;
  automaticAwg: Awg | null;
}

export function GroundsSection({
  egcCount,
  egcAwg,
  isoCount,
  isoAwg,
  automaticAwg,
  dispatch,
  onOpenGuide,
}: GroundsSectionProps): ReactNode {
  return (
    <FormSection title="Grounds" topic="grounds" onOpenGuide={onOpenGuide}>
      <SizedCountRow
        field="egcCount"
        title="Equipment grounds"
        hint="Bare or green wires"
        count={egcCount}
        selectedAwg={egcAwg}
        automaticAwg={automaticAwg}
        dispatch={dispatch}
      />
      <Divider />
      <SizedCountRow
        field="isoCount"
        title="Isolated grounds"
        hint="Own allowance"
        count={isoCount}
        selectedAwg={isoAwg}
        automaticAwg={automaticAwg}
        dispatch={dispatch}
      />
    </FormSection>
  );
}
