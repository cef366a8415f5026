import { useDeferredValue, type ReactNode } from 'react';

import { ConductorsSection } from '../../components/calculator/ConductorsSection';
import { DevicesSection } from '../../components/calculator/DevicesSection';
import { FittingsSection } from '../../components/calculator/FittingsSection';
import type { SectionProps } from '../../components/calculator/FormSection';
import { GroundsSection } from '../../components/calculator/GroundsSection';
import { QuickAddSection } from '../../components/calculator/QuickAddSection';
import { DeviceWarnings } from '../../components/common/DeviceWarnings';
import { findLargestConductorRow } from '../../domain/conductorSizes';
import { useCalculator, useCalculatorDispatch } from '../../hooks/useCalculator';

export function CalculatorForm({ onOpenGuide }: Pick<SectionProps, 'onOpenGuide'>): ReactNode {
  const { draft, canUndo } = useCalculator();
  const dispatch = useCalculatorDispatch();
  // The status and Quick add render first: a new device's rows are costly and usually off screen.
  const form = useDeferredValue(draft.form);
  const automaticAwg = findLargestConductorRow(form.conductors);
  const sectionProps = { dispatch, onOpenGuide };
  return (
    <>
      <QuickAddSection {...sectionProps} form={draft.form} canUndo={canUndo} />
      <ConductorsSection {...sectionProps} conductors={form.conductors} />
      <GroundsSection
        {...sectionProps}
        egcCount={form.egcCount}
        egcAwg={form.egcAwg}
        isoCount={form.isoCount}
        isoAwg={form.isoAwg}
        automaticAwg={automaticAwg}
      />
      <DevicesSection {...sectionProps} devices={form.devices} automaticAwg={automaticAwg} />
      <DeviceWarnings input={form} />
      <FittingsSection
        {...sectionProps}
        hasClamps={form.hasClamps}
        fixtureStuds={form.fixtureStuds}
        hickeys={form.hickeys}
        terminalBlockCount={form.terminalBlockCount}
        terminalBlockAwg={form.terminalBlockAwg}
        automaticAwg={automaticAwg}
      />
    </>
  );
}
