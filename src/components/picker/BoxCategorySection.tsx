import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoxRow } from './BoxRow';
import { BOX_CATEGORIES, type BoxCategory } from '../../domain/boxCategories';
import type { CalcInput } from '../../domain/CalcInput';
import { listBoxesInCategory } from '../../domain/standardBoxes';
import { SPACING } from '../../theme/tokens';
import { Card, Divider } from '../common/Card';
import { RowLabel } from '../common/Row';
import { BoxDrawing } from '../drawings/BoxDrawing';

interface BoxCategorySectionProps {
  category: BoxCategory;
  input: CalcInput;
  onSelect: (boxId: string) => void;
}

export function BoxCategorySection({
  category,
  input,
  onSelect,
}: BoxCategorySectionProps): ReactNode {
  const { title, usage } = BOX_CATEGORIES[category];
  return (
    <View testID="box-category">
      <View accessible role="heading" style={styles.header}>
        <BoxDrawing name={category} />
        <RowLabel title={title} caption={usage} />
      </View>
      <Card>
        {listBoxesInCategory(category).map((box, index) => (
          <Fragment key={box.id}>
            {index > 0 && <Divider />}
            <BoxRow box={box} input={input} onPress={() => onSelect(box.id)} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
