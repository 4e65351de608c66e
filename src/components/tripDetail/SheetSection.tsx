import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../common/Divider';

export function SheetSection({children}: {children: ReactNode}): ReactElement {
  return (
    <>
      <Divider />
      <View style={styles.content}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: 12, gap: 8},
});
