import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  labelWeight?: AppTextProps['weight'];
  value: string;
}

export function ValueRow({ label, labelWeight, value }: ValueRowProps): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <AppText size="label" weight={labelWeight}>
        {label}
      </AppText>
      <AppText size="label" weight="bold">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
});
