import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useElapsedTimeS} from '../../hooks/useElapsedTimeS';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {selectRecordingStatistics} from '../../redux/slices/recorderSlice';
import {Card} from '../common/Card';
import {Statistic} from '../common/Statistic';

export function RecordingCard(): ReactElement | null {
  const {t} = useTranslation();
  const {formatDuration, formatDistance, formatSpeed} = useFormatter();
  const statistics = useAppSelector(selectRecordingStatistics);
  const elapsedTimeS = useElapsedTimeS();
  if (!statistics) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Statistic
        label={t('common.statistics.time')}
        quantity={formatDuration(elapsedTimeS)}
        style={styles.cell}
      />
      <Statistic
        label={t('common.statistics.distance')}
        quantity={formatDistance(statistics.distanceM)}
        style={styles.cell}
      />
      <Statistic
        label={t('common.statistics.average')}
        quantity={formatSpeed(statistics.avgSpeedMps)}
        style={styles.cell}
      />
      <Statistic
        label={t('common.statistics.topSpeed')}
        quantity={formatSpeed(statistics.maxSpeedMps)}
        style={styles.cell}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    paddingVertical: 14,
    paddingLeft: 24,
    paddingRight: 8,
  },
  cell: {width: '50%'},
});
