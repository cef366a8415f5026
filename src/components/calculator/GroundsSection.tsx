import type { ReactNode } from 'react';

import { FormSection, type SectionProps } from './FormSection';
import { SizedCountRow } from './SizedCountRow';
import { findLargestConductorRow } from '../../domain/conductorSizes';
import { Divider } from '../common/Card';

export function GroundsSection({ form, dispatch, onOpenGuide }: SectionProps): ReactNode {
  const automaticAwg = findLargestConductorRow(form.conductors);
  return (
    <FormSection title="Grounds" topic="grounds" onOpenGuide={onOpenGuide}>
      <SizedCountRow
        field="egcCount"
        title="Equipment grounds"
        hint="Bare or green wires"
        count={form.egcCount}
        selectedAwg={form.egcAwg}
        automaticAwg={automaticAwg}
        dispatch={dispatch}
      />
      <Divider />
      <SizedCountRow
        field="isoCount"
        title="Isolated grounds"
        hint="Own allowance"
        count={form.isoCount}
        selectedAwg={form.isoAwg}
        automaticAwg={automaticAwg}
        dispatch={dispatch}
      />
    </FormSection>
  );
}
