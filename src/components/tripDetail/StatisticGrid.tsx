import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Quantity} from '../../i18n/createFormatter';
import {Statistic} from '../common/Statistic';

interface StatisticGridProps {
  variant: 'value' | 'subtitle';
  statistics: [label: string, quantity: Quantity][];
}

/** Three columns. Values stay aligned when a label wraps. */
export function StatisticGrid({
  variant,
  statistics,
}: StatisticGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {statistics.map(([label, quantity]) => (
        <Statistic
          key={label}
          label={label}
          quantity={quantity}
          variant={variant}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginRight: -8},
  cell: {width: '33.33%', paddingRight: 8, justifyContent: 'space-between'},
});
