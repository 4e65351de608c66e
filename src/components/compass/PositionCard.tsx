import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/deviceSlice';
import {selectGpsStatus, selectLastFix} from '../../redux/slices/readingsSlice';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {AddressRow} from './AddressRow';
import {CoordinatesReading} from './CoordinatesReading';
import {PreciseLocationRow} from './PreciseLocationRow';

export function PositionCard(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const fix = useAppSelector(selectLastFix);
  const isCurrent = useAppSelector(selectGpsStatus) !== 'noFix';
  const {isLocationPrecise} = useAppSelector(selectPermissions);
  const isOutdated = fix !== null && !isCurrent;
  const accuracy =
    fix && `±${formatNumber(fix.hAccM, 0)}\u00a0${t('common.units.m')}`;

  return (
    <Card style={styles.card}>
      <View style={styles.position}>
        <View style={styles.labelRow}>
          <AppText
            variant="label"
            color={isOutdated ? 'error' : 'textMuted'}
            style={styles.label}>
            {t(isOutdated ? 'compass.position.last' : 'compass.position.label')}
          </AppText>
          {accuracy && (
            <AppText
              variant="captionStrong"
              color={isCurrent ? 'accent' : 'textMuted'}
              aria-label={t('compass.position.accuracy', {accuracy})}>
              {accuracy}
            </AppText>
          )}
        </View>
        {fix ? (
          <CoordinatesReading position={fix} isCurrent={isCurrent} />
        ) : (
          <>
            <AppText variant="subtitle" color="textMuted">
              {t('compass.position.waiting')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('compass.position.waitingHint')}
            </AppText>
          </>
        )}
      </View>
      <Divider />
      {isLocationPrecise ? <AddressRow /> : <PreciseLocationRow />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  position: {gap: 2},
  labelRow: {minHeight: 19, flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flex: 1},
});
