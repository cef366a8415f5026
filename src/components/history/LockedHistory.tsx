import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { RecordSummary } from './RecordSummary';
import { EMPTY_FORM } from '../../domain/CalcInput';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

const { conductors } = EMPTY_FORM;

const EXAMPLES = [
  {
    title: 'Kitchen island',
    input: { ...EMPTY_FORM, boxId: 'square-4x2-1-8', conductors: { ...conductors, 12: 11 } },
  },
  {
    title: 'Hall 3-way',
    input: { ...EMPTY_FORM, customVolumeIn3: 18, conductors: { ...conductors, 14: 10 } },
  },
  {
    title: 'Dining light',
    input: { ...EMPTY_FORM, boxId: 'round-4x2-1-8', conductors: { ...conductors, 14: 9 } },
  },
];

/** What History looks like, for a free user who has no records. */
export function LockedHistory({ onOpenPro }: { onOpenPro: () => void }): ReactNode {
  const examples = useIsShortScreen() ? EXAMPLES.slice(0, 2) : EXAMPLES;
  return (
    <>
      <Stack gap="sm">
        {examples.map(({ title, input }) => (
          <Card key={title}>
            <Row accessible>
              <RecordSummary title={title} input={input} dateText="Example" />
            </Row>
          </Card>
        ))}
      </Stack>
      <EmptyState
        icon={Lock}
        title="Keep every box on record"
        message="Save your calculations with Pro and pull them up when the inspector asks."
        actionLabel="See Cubicwire Pro"
        onAction={onOpenPro}
      />
    </>
  );
}
