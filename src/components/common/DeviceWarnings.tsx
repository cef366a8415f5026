import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from './Notice';
import type { CalcInput } from '../../domain/CalcInput';
import { listDeviceWarnings } from '../../domain/text/listDeviceWarnings';
import { SPACING } from '../../theme/tokens';

function DeviceWarning({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.warning}>
      <Notice isFilled tone="warning" message={message} />
    </View>
  );
}

export function DeviceWarnings({ input }: { input: CalcInput }): ReactNode {
  return listDeviceWarnings(input).map((message) => (
    <DeviceWarning key={message} message={message} />
  ));
}

const styles = StyleSheet.create({ warning: { marginTop: SPACING.sm } });
