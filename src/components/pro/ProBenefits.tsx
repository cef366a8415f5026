import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Moon from 'lucide-react-native/icons/moon';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { Fragment, type ReactNode } from 'react';

import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row, RowLabel } from '../common/Row';

const BENEFITS = [
  { icon: RotateCcwClock, title: 'Saved history', caption: 'Name each box and reopen it' },
  { icon: FileText, title: 'PDF reports', caption: 'The full breakdown, for permits' },
  { icon: Moon, title: 'Dark theme', caption: 'Less glare in a dark attic' },
  { icon: MegaphoneOff, title: 'No ads', caption: 'More room for the calculator' },
];

export function ProBenefits({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  return (
    <Card>
      {BENEFITS.map(({ icon, title, caption }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <Row accessible>
            <IconTile size={44}>
              <Icon icon={icon} size={22} />
            </IconTile>
            <RowLabel title={title} caption={caption} />
            {isUnlocked && <Icon icon={Check} color="pass" strokeWidth={3} />}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
